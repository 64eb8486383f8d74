import { omit } from 'es-toolkit';
import { type ReactNode, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { registerTemporaryToastHost } from '@/lib/toast';

import { ToastHost } from '../feedback/Toast';
import { raiseToastLayer } from '../feedback/ToastLayer';
import { ModalLayer, type OverlayProps } from './ModalLayer';

/** The kind of each open overlay, by its id. */
const useLayerStore = create<Record<string, 'modal' | 'window'>>(() => ({}));

/**
 * Only the bottom overlay is a Modal. UIKit does not present a second view controller beside the first, and
 * when two nested ones unmount together it dismisses only the inner one: the outer one then blocks all touches.
 * A window layer covers system dialogs, so only the bottom overlay can open a picker or the share sheet.
 */
function IosLayer(props: OverlayProps): ReactNode {
  const id = useId();
  const kind = useLayerStore((kindsById) => kindsById[id]);

  useLayoutEffect(() => {
    const isBottomLayer = Object.keys(useLayerStore.getState()).length === 0;
    // The overlay's KeyboardAvoidingView gets no event for a keyboard that is already open.
    Keyboard.dismiss();
    useLayerStore.setState({ [id]: isBottomLayer ? 'modal' : 'window' });
    return () => useLayerStore.setState((kindsById) => omit(kindsById, [id]), true);
  }, [id]);

  useEffect(() => {
    if (kind === 'window') raiseToastLayer();
  }, [kind]);

  if (!kind) return null;
  return kind === 'modal' ? (
    <ModalLayer {...props} />
  ) : (
    <FullWindowOverlay>{props.children}</FullWindowOverlay>
  );
}

/** A Modal is a window of its own, above the root's toasts. */
function AndroidLayer({ children, ...props }: OverlayProps): ReactNode {
  useEffect(() => registerTemporaryToastHost(), []);
  return (
    <ModalLayer {...props}>
      {children}
      <ToastHost />
    </ModalLayer>
  );
}

export const OverlayLayer = Platform.OS === 'ios' ? IosLayer : AndroidLayer;
