<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #000;
        color: #fff;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #fff;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Bitte JavaScript einschalten. Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
