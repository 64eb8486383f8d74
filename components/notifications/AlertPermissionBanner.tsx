import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/core';
import { useAlertPermission } from '@/hooks/push/useAlertPermission';
import { showErrorToast } from '@/lib/showErrorToast';

/** Says why this device shows no system alerts, and how to turn them on. */
export function AlertPermissionBanner(): ReactNode {
  const { permission, requestPermission } = useAlertPermission();
  switch (permission) {
    case 'undetermined':
      return (
        <Banner
          tone="info"
          icon="notifications-active"
          message="Get alerts while you work in other apps."
          action={{ label: 'Turn on', onPress: requestPermission }}
        />
      );
    case 'denied':
      return Platform.OS === 'web' ? (
        <Banner
          tone="neutral"
          icon="notifications-off"
          message="Alerts show only inside Loadbay. To get them elsewhere, allow notifications in this site's browser settings."
        />
      ) : (
        <Banner
          tone="warning"
          icon="notifications-off"
          message="Alerts are turned off on this phone."
          action={{ label: 'Open settings', onPress: () => void openSettings().catch(showErrorToast) }}
        />
      );
    case 'unsupported':
      return (
        <Banner
          tone="neutral"
          icon="notifications-off"
          message="In this browser, alerts show only inside Loadbay."
        />
      );
    default:
      return null;
  }
}
