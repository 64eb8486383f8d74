import { updateSettings, useSettingsStore } from '@/store/settings';

import { useCurrentUser } from './useSession';

interface DefaultLocation {
  /** The user's choice on this device, else their home location. */
  defaultLocationId: string | null;
  /** Null returns to the home location. */
  setDefaultLocationId: (locationId: string | null) => void;
}

export function useDefaultLocation(): DefaultLocation {
  const user = useCurrentUser();
  const locationIdByUserId = useSettingsStore((settings) => settings.defaultLocationIdByUserId);
  return {
    defaultLocationId: locationIdByUserId[user.id] ?? user.homeLocationId,
    setDefaultLocationId: (locationId) =>
      updateSettings({ defaultLocationIdByUserId: { ...locationIdByUserId, [user.id]: locationId } }),
  };
}
