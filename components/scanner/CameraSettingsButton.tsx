import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { Button } from '@/components/core';
import { showErrorToast } from '@/lib/showErrorToast';

/** `onRetry` is for browsers: a phone restarts the camera when the app returns from the settings. */
export function CameraSettingsButton(_props: { onRetry: () => void }): ReactNode {
  return (
    <Button
      label="Open settings"
      icon="settings"
      variant="secondary"
      isCompact
      onPress={() => void openSettings().catch(showErrorToast)}
    />
  );
}
