export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/**
 * Set on every API reply to the server's clock in epoch milliseconds. The app derives its clock offset
 * from it, and treats a reply without it as coming from a proxy or a captive portal.
 */
export const SERVER_TIME_HEADER = 'loadbay-time';

/** Raise it with a change that older apps cannot follow. A route can then give those apps its former reply. */
export const API_VERSION = 3;
/** The server tells an older app to update. */
export const MIN_API_VERSION = 2;
export const API_VERSION_HEADER = 'loadbay-api-version';
