import { compile } from 'html-to-text';

const BLOCKS = 'p|br|div|ul|ol|li|h[1-6]|hr|blockquote|table';
const BLOCK_TAG = new RegExp(`<(?:${BLOCKS})(?:\\s[^<>]*)?/?>`, 'i');
const INLINE_TAG = /<\/[a-z][\w:]*\s*>|<[a-z]+\s+[\w-]+=[^<>]*>|<(?:i|b|em|strong|span)>|<!--/i;
const ENTITY = /&#?\w+;/;
const BARE_AMPERSAND = /&(?!#?\w+;)/g;
const NOT_A_TAG = /<(?![a-z/][^<>]*>|!)/gi;
const UNEVEN_SPACE = /[\s\p{Cc}]{2,}|[\u00a0\p{Cc}]/gu;

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'script', 'style', 'iframe'].map(selector => ({ selector, format: 'skip' })),
    ...['div', 'hr', 'blockquote', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(selector => ({
      selector,
      format: 'paragraph',
    })),
    ...['td', 'th'].map(selector => ({ selector, format: 'block' })),
  ],
});

/** Paragraphs separated by a blank line. Text that only looks like HTML, such as "3 < 4", stays. */
export function plainText(source: string): string {
  return withoutMarkup(source.normalize().replace(/\r\n?/g, '\n'))
    .split('\n')
    .map(line => line.replace(UNEVEN_SPACE, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function plainLine(source: string): string {
  return plainText(source).replace(/\n+/g, ' ');
}

function withoutMarkup(text: string): string {
  const hasBlocks = BLOCK_TAG.test(text);
  const hasTags = hasBlocks || INLINE_TAG.test(text);
  if (!hasTags && !ENTITY.test(text)) return text;

  const escaped = text.replace(BARE_AMPERSAND, '&amp;');
  const html = hasTags ? escaped.replace(NOT_A_TAG, '&lt;') : escaped.replace(/</g, '&lt;');
  // Where tags set the lines, a single line break is only the source's own wrapping.
  const breaks = hasBlocks ? /<[^<>]*>|\n[^\S\n]*\n/g : /<[^<>]*>|\n/g;
  const typedBreak = hasBlocks ? '<br><br>' : '<br>';
  return convert(html.replace(breaks, found => (found.startsWith('<') ? found : typedBreak)));
}
