/** Well above the excerpt's length, so that "More" never reveals just a line or two. */
const LONG_TEXT = 560;
const EXCERPT_LENGTH = 320;

export function paragraphsOf(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

/** The opening of a long text, cut between words. Undefined for a text that is fine whole. */
export function excerptOf(text: string): string | undefined {
  if (text.length <= LONG_TEXT) return undefined;
  const opening = [...text.slice(0, EXCERPT_LENGTH * 2)].slice(0, EXCERPT_LENGTH).join('');
  const paragraphEnd = opening.lastIndexOf('\n\n');
  if (paragraphEnd > EXCERPT_LENGTH / 2) return opening.slice(0, paragraphEnd);
  return `${opening.replace(/[\s,;:.–-]+\S{0,30}$/, '')} …`;
}
