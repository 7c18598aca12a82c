/**
 * An expected refusal. `code` selects the text that the user sees, `message`
 * is for programmers, and `details` holds JSON values that the text needs.
 */
export class DomainError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
