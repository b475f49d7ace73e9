import type { ParseResult } from '../../result';
import { decodeText } from './decodeText';
import { MAX_BYTE_COUNT, TOO_LARGE_MESSAGE } from './limits';
import { readTable } from './readTable';
import type { Table } from './table';

interface SourceFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Reads a CSV file. One that is too large is refused before its bytes are loaded. */
export async function readFile(file: SourceFile): Promise<ParseResult<Table>> {
  if (file.byteCount > MAX_BYTE_COUNT) return { isValid: false, message: TOO_LARGE_MESSAGE };
  const text = decodeText(await file.readBytes());
  return text.isValid ? readTable(text.value) : text;
}
