/** An expected failure, such as bad input. `message` and `detail` are shown to the user. */
export class RefusalError extends Error {
  /**
   * @param {string} code Stable camelCase identifier of the cause, such as 'unsupportedFile'.
   * @param {string} message Short statement of the cause.
   * @param {{ detail?: string, cause?: unknown }} [options] `detail` says what to do next.
   */
  constructor(code, message, { detail, cause } = {}) {
    super(message);
    this.name = 'RefusalError';
    this.code = code;
    this.detail = detail;
    this.cause = cause;
  }
}

/** `detail` says why the file cannot be used, or which files can. */
export function createUnsupportedFileError(detail, cause) {
  return new RefusalError('unsupportedFile', 'Unsupported file', { detail, cause });
}
