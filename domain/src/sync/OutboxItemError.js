/** Rejects one outbox item. A handler throws it before it saves any record. */
export class OutboxItemError extends Error {
  /** details, when present, maps a field name to a message in the user's words. */
  constructor(code, message, details) {
    super(message);
    this.name = 'OutboxItemError';
    this.code = code;
    this.details = details;
  }
}
