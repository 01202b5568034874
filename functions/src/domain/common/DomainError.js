/**
 * A violated business rule. `reason` and `details` reach the app as `HttpsError.details`;
 * `message` is for logs. `details.variant` distinguishes causes that share a reason.
 */
export class DomainError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.reason = reason;
    this.details = details;
  }
}

/** `fieldMessage` is shown to the user, so it is written in their words. */
export function createInvalidInputError(field, fieldMessage) {
  return new DomainError('invalid-input', `${field} is invalid: ${fieldMessage}`, {
    field,
    fieldMessage,
  });
}
