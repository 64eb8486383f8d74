import { type ReactNode, useState } from 'react';

import { Button, ConfirmDialog } from '@/components/core';

const PERMISSION_HELP =
  "Select the icon to the left of the address in your browser, open this site's settings and set Camera to Allow. Close any other app that is using the camera.";
const INSECURE_ADDRESS_HELP =
  'Browsers allow the camera only on addresses that start with https. Ask your manager for the secure address of Loadbay.';

/** A page cannot open the browser's settings, so the button explains where they are. */
export function CameraSettingsButton({ onRetry }: { onRetry: () => void }): ReactNode {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function handleRetry(): void {
    setIsHelpOpen(false);
    onRetry();
  }

  return (
    <>
      <Button
        label="Open settings"
        icon="settings"
        variant="secondary"
        isCompact
        onPress={() => setIsHelpOpen(true)}
      />
      <ConfirmDialog
        isOpen={isHelpOpen}
        icon="photo-camera"
        title="Allow the camera"
        message={window.isSecureContext ? PERMISSION_HELP : INSECURE_ADDRESS_HELP}
        confirmLabel="Try again"
        dismissLabel="Close"
        onConfirm={handleRetry}
        onClose={() => setIsHelpOpen(false)}
      />
    </>
  );
}
