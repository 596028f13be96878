/** Joins what is known, so that an unknown value leaves no stray separator. */
export function joinKnown(
  parts: readonly (string | number | false | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
