import { html } from 'hono/html';
import type { Pool } from 'pg';

import { renderChoices, type ConsoleSection } from './page';

const METRES_PER_DEGREE_LATITUDE = 111_250;
const REAL_FIX = 'Real fix';
const DENIED = 'Denied';

const fixesByChoice: Record<string, { distanceM: number; accuracyM: number }> = {
  '80 m away': { distanceM: 80, accuracyM: 10 },
  '400 m away': { distanceM: 400, accuracyM: 10 },
  'Low accuracy': { distanceM: 80, accuracyM: 250 },
};

type LocationOverride =
  null | { status: 'denied' } | { status: 'fix'; lat: number; lng: number; accuracyM: number };

interface PendingStop {
  id: string;
  label: string;
  lat: number;
  lng: number;
}

async function listPendingStops(pool: Pool): Promise<PendingStop[]> {
  const { rows } = await pool.query<PendingStop>(`
    select stops.id, username || ', stop ' || seq || ': ' || ship_address as label, orders.lat, orders.lng
    from stops join orders on orders.id = order_id join routes on routes.id = route_id
      join users on users.id = routes.driver_id
    where stops.status = 'pending' and removed_at is null and routes.status = 'active' and orders.lat is not null
    order by date desc, username, route_id, seq`);
  return rows;
}

/** Sets the position that the fake location service of `dev/index.tsx` reports. */
export function createLocationSection(pool: Pool): ConsoleSection & { getOverride: () => LocationOverride } {
  let selection: { choice?: string; stopId?: string } = { choice: REAL_FIX };
  let override: LocationOverride = null;
  return {
    title: 'Device location',
    getOverride: () => override,
    renderContent: async () =>
      html`<select name="stopId" aria-label="Stop">
          ${(await listPendingStops(pool)).map(
            ({ id, label }) =>
              html`<option value="${id}" ${id === selection.stopId ? 'selected' : ''}>${label}</option>`,
          )}
        </select>
        ${renderChoices([REAL_FIX, ...Object.keys(fixesByChoice), DENIED], selection.choice)}`,
    handleSubmit: async ({ choice = REAL_FIX, stopId }) => {
      const stop = (await listPendingStops(pool)).find(({ id }) => id === stopId);
      const fix = fixesByChoice[choice];
      if (fix && stop) {
        const lat = stop.lat + fix.distanceM / METRES_PER_DEGREE_LATITUDE;
        override = { status: 'fix', lat, lng: stop.lng, accuracyM: fix.accuracyM };
      } else {
        override = choice === DENIED ? { status: 'denied' } : null;
      }
      selection = { choice: override ? choice : REAL_FIX, stopId };
    },
  };
}
