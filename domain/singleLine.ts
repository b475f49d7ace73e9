/** Replaces each run of whitespace and control characters with one space, and trims the result. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();
}
