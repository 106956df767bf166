/** The one error that rules throw when input is refused. */

/**
 * `code` picks the app's wording, `params` fill it in, and `message` is the API's English.
 * `status` is the HTTP status, where the server's table of codes has none.
 */
export class Problem extends Error {
  constructor(code, message, { field, params, status } = {}) {
    super(message);
    this.name = 'Problem';
    this.code = code;
    this.field = field;
    this.params = params;
    if (status) this.status = status;
  }
}

/** The refusal for something that does not exist, or that the caller may not know of. */
export const notFound = () => new Problem('not_found', 'There is no such record');
