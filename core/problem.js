/** The one error that rules throw when input is refused. */

/** `code` picks the app's wording, `params` fill it in, and `message` is the API's English. */
export class Problem extends Error {
  constructor(code, message, { field, params } = {}) {
    super(message);
    this.name = 'Problem';
    this.code = code;
    this.field = field;
    this.params = params;
  }
}
