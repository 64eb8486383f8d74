import type { MiddlewareHandler } from 'hono';

interface ShopFault {
  /** `lost_reply` applies the request and then answers as a gateway that timed out. */
  kind: 'timeout' | 'throttle' | 'html' | 'server_error' | 'lost_reply';
  /** Selects requests by `<method> <path>?<query>`. Default: all. */
  requestPattern?: RegExp;
  /** The number of selected requests that succeed first. Default: 0. */
  skipCount?: number;
  /** The number of selected requests that fail. Default: unlimited. */
  failureCount?: number;
  /** For `throttle`. Default: 1. */
  retryAfterSeconds?: number;
}

export interface FaultSwitch {
  middleware: MiddlewareHandler;
  /** Null restores normal service. */
  setFault: (fault: ShopFault | null) => void;
}

export function createShopFaultSwitch(): FaultSwitch {
  let fault: ShopFault | null = null;
  let selectedCount = 0;

  return {
    setFault(nextFault) {
      fault = nextFault;
      selectedCount = 0;
    },

    async middleware(context, next) {
      const { pathname, search } = new URL(context.req.url);
      if (!fault || fault.requestPattern?.test(`${context.req.method} ${pathname}${search}`) === false)
        return next();
      const { kind, skipCount = 0, failureCount = Infinity, retryAfterSeconds = 1 } = fault;
      selectedCount += 1;
      if (selectedCount <= skipCount || selectedCount > skipCount + failureCount) return next();

      switch (kind) {
        case 'timeout':
          return new Promise<never>(() => undefined);
        case 'throttle':
          return context.text('Too Many Requests', 429, { 'Retry-After': String(retryAfterSeconds) });
        case 'html':
          return context.html('<!DOCTYPE html><title>Maintenance</title><p>We will be back soon.</p>');
        case 'server_error':
          return context.text('Internal Server Error', 500);
        case 'lost_reply':
          await next();
          context.res = context.text('Gateway Timeout', 504);
      }
    },
  };
}
