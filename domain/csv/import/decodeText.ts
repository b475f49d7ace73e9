import type { ParseResult } from '../../result';

/** Decodes UTF-8, the only encoding that Expo's `TextDecoder` has, and drops a byte-order mark. */
export function decodeText(bytes: Uint8Array): ParseResult<string> {
  try {
    return { isValid: true, value: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return {
      isValid: false,
      message:
        'This file isn’t UTF-8 text. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV. You can also copy the cells and paste them here.',
    };
  }
}
