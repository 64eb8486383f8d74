import type { ReactNode } from 'react';

import { IconButton } from '@/components/core';

interface CameraToggleButtonProps {
  /** The accessible name while the camera is closed. */
  label: string;
  isOpen: boolean;
  /** `text` in a ScreenHeader. */
  variant?: 'secondary' | 'text';
  onChange: (isOpen: boolean) => void;
}

export function CameraToggleButton({
  label,
  isOpen,
  variant = 'secondary',
  onChange,
}: CameraToggleButtonProps): ReactNode {
  return (
    <IconButton
      variant={variant}
      icon={isOpen ? 'videocam-off' : 'qr-code-scanner'}
      label={isOpen ? 'Close camera' : label}
      onPress={() => onChange(!isOpen)}
    />
  );
}
