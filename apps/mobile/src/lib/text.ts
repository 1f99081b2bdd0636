/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('-', '');
}

/** True if every word of `query` occurs in `fields`, ignoring case, width and hyphens. */
export function matchesSearch(query: string, fields: string[]): boolean {
  const searchedText = normalizeForSearch(fields.join(' '));
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Joins the non-empty parts of a caption. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
