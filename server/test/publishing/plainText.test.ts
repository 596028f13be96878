import fc from 'fast-check';
import { plainLine, plainText } from '../../src/publishing/plainText';

test.each([
  ['<p>One &amp; two</p><p>3 < 4</p>', 'One & two\n\n3 < 4'],
  ['&nbsp;', ''],
  ['First line\r\nsecond\r\n\r\n\r\nNext paragraph\r\n', 'First line\nsecond\n\nNext paragraph'],
  ['3 < 4 and 5 > 4, a<b', '3 < 4 and 5 > 4, a<b'],
  ['<Untitled>', '<Untitled>'],
  ['<Untitled> &amp; more', '<Untitled> & more'],
  ['An <i>odd</i> one\nin two lines', 'An odd one\nin two lines'],
  ['<p>Wrapped\nin the source</p>\n<p>Two<br>lines</p>', 'Wrapped in the source\n\nTwo\nlines'],
  ['One<br />\ntwo\n\nThree', 'One\ntwo\n\nThree'],
  ['<em>Sturm&regen</em> &ndash; R&B', 'Sturm&regen – R&B'],
  ['See <a href="https://example.org">the site</a>.<img src=x alt=y>', 'See the site.'],
  ['<h2>Cast</h2><ul><li>Ada</li><li>Ben</li></ul>', 'Cast\n\n• Ada\n• Ben'],
  [
    '<style>p{color:red}</style><script>alert(1)</script><!-- note --><div>Text<o:p></o:p></div>',
    'Text',
  ],
  ['&lt;b&gt; is a tag', '<b> is a tag'],
  ['<p>I <3 you, x<y</p>', 'I <3 you, x<y'],
  ['U\u0308ber\u00a0uns\u0000', 'Über uns'],
])('%j becomes %j', (source, text) => {
  expect(plainText(source)).toBe(text);
});

test('a title stays on one line', () => {
  expect(plainLine('<b>Day</b><br>and\nNight')).toBe('Day and Night');
});

test('escaped words come back as they were', () => {
  const words = fc.array(fc.stringMatching(/^[a-zä<>&;#/"3]{1,8}$/), { minLength: 1 });
  fc.assert(
    fc.property(words, list => {
      const text = list.join(' ');
      expect(plainText(`<p>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</p>`)).toBe(
        text,
      );
    }),
    { seed: 1 },
  );
});
