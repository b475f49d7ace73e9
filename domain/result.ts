/** The outcome of parsing user input. `message` is written for the user. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

/** A command violated a business rule. `message` is written for the user. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}
