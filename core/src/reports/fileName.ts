/** Keeps two names in any script, and a short suffix, under the 255-byte file name limit. */
const MAX_PART_LENGTH = 30;

/** Joins the words of `parts` with hyphens. Only letters and digits are kept. */
export function formatFileStem(parts: readonly string[]): string {
  return parts
    .map((part) => [...part.replace(/['’]/g, '')].slice(0, MAX_PART_LENGTH).join(''))
    .flatMap((part) => part.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [])
    .join('-');
}
