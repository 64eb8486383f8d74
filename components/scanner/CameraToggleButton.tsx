import type { ReactNode } from 'react';

import { IconButton } from '@/components/core';

interface CameraToggleButtonProps {
  /** The accessible name while the camera is closed. */
  label: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

export function CameraToggleButton({ label, isOpen, onChange }: CameraToggleButtonProps): ReactNode {
  return (
    <IconButton
      variant="secondary"
      icon={isOpen ? 'videocam-off' : 'qr-code-scanner'}
      label={isOpen ? 'Close camera' : label}
      onPress={() => onChange(!isOpen)}
    />
  );
}
