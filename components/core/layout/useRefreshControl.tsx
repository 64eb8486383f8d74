import { delay } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

// A refetch that is paused offline does not settle until the device reconnects.
const SPINNER_TIMEOUT_MS = 4_000;

/** The spinner follows the user's own pull, so that a background refetch does not move the content. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.race([onRefresh(), delay(SPINNER_TIMEOUT_MS)]).finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.elevation.level3}
    />
  );
}
