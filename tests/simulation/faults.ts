import type { Random } from '@/server/solver/search/random';

/** The probability of each fault at one opportunity: a request, a user's action or a crash point. */
export const faultProbabilities = {
  droppedRequest: 0.02,
  lostReply: 0.02,
  truncatedReply: 0.01,
  duplicatedRequest: 0.02,
  lateRequest: 0.015,
  slowRequest: 0.02,
  captivePortal: 0.01,
  repeatedGatewayError: 0.001,
  terminatedConnections: 0.0015,
  killedServer: 0.0005,
  killedApp: 0.015,
  lostSignal: 0.005,
  expiredSession: 0.003,
  changedClock: 0.02,
};
export type FaultType = keyof typeof faultProbabilities;

/** Applies to a fault until it has occurred, so that a short run has the rare ones too. */
const FIRST_OCCURRENCE_PROBABILITY = 0.1;

export function createFaultInjector() {
  const counts: Partial<Record<FaultType, number>> = {};
  return {
    counts,
    /** Returns whether the caller must inject the fault now, and counts it if so. */
    drawFault(type: FaultType, random: Random) {
      const count = counts[type] ?? 0;
      const isInjected = random.drawBoolean(
        count > 0 ? faultProbabilities[type] : FIRST_OCCURRENCE_PROBABILITY,
      );
      if (isInjected) counts[type] = count + 1;
      return isInjected;
    },
  };
}
