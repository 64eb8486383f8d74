export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/**
 * Set on every API reply to the server's clock in epoch milliseconds. The app derives its clock offset
 * from it, and treats a reply without it as coming from a proxy or a captive portal.
 */
export const SERVER_TIME_HEADER = 'loadbay-time';

/** Raise it with a change that older apps cannot follow. The server then tells those apps to update. */
export const API_VERSION = 3;
export const API_VERSION_HEADER = 'loadbay-api-version';
