export const MAX_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_ROW_COUNT = 2000;
export const MAX_COLUMN_COUNT = 200;

export const TOO_LARGE_MESSAGE =
  'That’s more than 2 MB. Remove the columns you don’t need, or import it in parts.';
export const TOO_MANY_ROWS_MESSAGE = 'That’s more than 2,000 rows. Import it in parts.';
export const TOO_MANY_COLUMNS_MESSAGE = `That’s more than ${MAX_COLUMN_COUNT} columns. Remove the ones you don’t need.`;
