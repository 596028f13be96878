// Letters and signs that Unicode does not take apart into a base letter and an accent.
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  œ: 'oe',
  æ: 'ae',
  ə: 'e',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '‚': "'",
  ʼ: "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  '‐': '-',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const NEEDS_FOLDING = /[^ -_a-~]/;

/** Text as search and sorting compare it: lower case, without accents, with single spaces. */
export function fold(text: string): string {
  const plain = NEEDS_FOLDING.test(text)
    ? text
        .replace(/´/g, "'")
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u00ad]/g, '')
        .replace(NOT_PLAIN, sign => PLAIN[sign] ?? sign)
    : text.toLowerCase();
  return plain.replace(/\s+/g, ' ').trim();
}
