/**
 * Names the deactivated user whose queued command a manager is sending. The command runs under that
 * user's idempotency keys, so it cannot repeat an attempt of theirs that had already committed.
 */
export const ON_BEHALF_OF_HEADER = 'loadbay-on-behalf-of';
