/** Node's network globals, captured before the Expo preset replaces them with native stubs. */
export const NODE_GLOBALS = {
  fetch,
  Headers,
  Request,
  Response,
  URL,
  URLSearchParams,
  TextDecoder,
};
