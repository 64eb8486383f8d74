/** Timers that fire only when `advanceTime` passes them, so that a backoff takes no real time. */
export function createVirtualClock() {
  const timers = new Set<{ callback: () => void; dueTimeMs: number }>();
  let timeMs = 0;
  return {
    startTimer: (callback: () => void, delayMs: number) => {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
      for (const timer of [...timers])
        if (timer.dueTimeMs <= timeMs && timers.delete(timer)) timer.callback();
    },
    hasTimers: () => timers.size > 0,
  };
}

export type VirtualClock = ReturnType<typeof createVirtualClock>;
