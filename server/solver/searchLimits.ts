/** The production limits. A small problem finishes sooner. */
export const ROUTE_SEARCH_LIMIT = { timeLimitMs: 200 };
export const FLEET_SEARCH_LIMIT = { timeLimitMs: 10_000 };
