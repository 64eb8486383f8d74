import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  /** The dialog's accessible name. */
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function ModalLayer({ title, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
