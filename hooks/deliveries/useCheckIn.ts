import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { evaluateCheckIn, isFixInaccurate, MAX_INACCURATE_FIX_COUNT } from '@/domain/deliveries/checkIn';
import type { CheckIn } from '@/domain/deliveries/requests';
import type { Stop } from '@/domain/deliveries/schemas';

import { useVisitCommands } from './useVisitCommands';

export interface UnconfirmedCheckIn {
  /** Empty without a fix. */
  checkIn: CheckIn;
  isPermissionDenied: boolean;
}

type CheckInState =
  | { step: 'idle' | 'locating' }
  | { step: 'retry'; accuracyM: number }
  | ({ step: 'note' } & UnconfirmedCheckIn);

interface CheckInFlow {
  state: CheckInState;
  inaccurateFixCount: number;
  /** Reads a fix, and checks in at once if it confirms the stop. */
  startCheckIn: () => Promise<void>;
  saveWithNote: (checkIn: CheckIn) => Promise<void>;
  cancelCheckIn: () => void;
}

export function useCheckIn(stop: Stop): CheckInFlow {
  const { location } = useServices();
  const { saveCheckIn } = useVisitCommands(stop);
  const [state, setState] = useState<CheckInState>({ step: 'idle' });
  const [inaccurateFixCount, setInaccurateFixCount] = useState(0);

  async function locateDevice(): Promise<CheckInState> {
    const result = await location.getCurrentFix();
    const checkIn: CheckIn = result.status === 'available' ? result.fix : {};
    if (isFixInaccurate(checkIn)) {
      setInaccurateFixCount(inaccurateFixCount + 1);
      if (inaccurateFixCount + 1 < MAX_INACCURATE_FIX_COUNT)
        return { step: 'retry', accuracyM: checkIn.accuracyM ?? 0 };
    }
    if (evaluateCheckIn(stop, checkIn).flag) {
      return { step: 'note', checkIn, isPermissionDenied: result.status === 'denied' };
    }
    await saveCheckIn(checkIn);
    return { step: 'idle' };
  }

  return {
    state,
    inaccurateFixCount,
    async startCheckIn() {
      setState({ step: 'locating' });
      setState(await locateDevice());
    },
    async saveWithNote(checkIn) {
      if (await saveCheckIn(checkIn)) setState({ step: 'idle' });
    },
    cancelCheckIn: () => setState({ step: 'idle' }),
  };
}
