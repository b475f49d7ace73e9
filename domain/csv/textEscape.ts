/**
 * Matches text that a spreadsheet would run as a formula or strip of leading zeros. Text that is
 * already prefixed with apostrophes matches too, so `unescapeText` inverts `escapeText` exactly.
 */
const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|0\d+$)/;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function escapeText(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}
