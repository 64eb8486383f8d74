import axios from 'axios';
import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';

import type { LocationService } from '@/lib/location/locationService';

const CONSOLE_TIMEOUT_MS = 1_500;

const replySchema = z.object({
  override: z
    .discriminatedUnion('status', [
      z.object({ status: z.literal('denied') }),
      z.object({ status: z.literal('fix'), lat: z.number(), lng: z.number(), accuracyM: z.number() }),
    ])
    .nullable(),
});

/** Reports the position that is set in the dev console, and otherwise that of `deviceService`. */
export function createFakeLocationService(
  apiBaseUrl: string,
  deviceService: LocationService,
): LocationService {
  const overrideUrl = apiBaseUrl.replace(/\/api$/, '/dev/location');
  let override: z.infer<typeof replySchema>['override'] = null;
  return {
    async getCurrentFix() {
      // While the console is unreachable, as in flight mode, its last answer still applies.
      const [, response] = await attemptAsync(() =>
        axios.get<unknown>(overrideUrl, { timeout: CONSOLE_TIMEOUT_MS }),
      );
      if (response) override = replySchema.parse(response.data).override;

      if (!override) return deviceService.getCurrentFix();
      if (override.status === 'denied') return override;
      const { status, ...fix } = override;
      return { status: 'available', fix };
    },
  };
}
