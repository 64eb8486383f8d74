import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/core';
import { fixedColors, radius, sizes, spacing } from '@/constants';

interface CameraOverlayProps {
  /** Puts the controls beside the target, as icons. */
  isCompact: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  isEntryOpen: boolean;
  onTorchChange: (isOn: boolean) => void;
  onEntryOpenChange: (isOpen: boolean) => void;
}

export function CameraOverlay({
  isCompact,
  hasTorch,
  isTorchOn,
  isEntryOpen,
  onTorchChange,
  onEntryOpenChange,
}: CameraOverlayProps): ReactNode {
  return (
    <View style={[styles.overlay, isCompact && styles.compactOverlay]}>
      <View style={[styles.target, isCompact && styles.compactTarget]}>
        <View style={[styles.bracket, styles.topLeft]} />
        <View style={[styles.bracket, styles.topRight]} />
        <View style={[styles.bracket, styles.bottomRight]} />
        <View style={[styles.bracket, styles.bottomLeft]} />
      </View>
      <View style={[styles.controls, isCompact && styles.compactControls]}>
        <Touchable
          aria-label="Enter code"
          aria-expanded={isEntryOpen}
          onPress={() => onEntryOpenChange(!isEntryOpen)}
          style={[styles.control, !isCompact && styles.entryButton]}
        >
          <Icon name="keyboard" size={20} style={styles.controlContent} />
          {!isCompact && (
            <Text variant="labelLarge" style={styles.controlContent}>
              Enter code
            </Text>
          )}
        </Touchable>
        {hasTorch && (
          <Touchable
            role="switch"
            aria-label="Torch"
            aria-checked={isTorchOn}
            onPress={() => onTorchChange(!isTorchOn)}
            style={[styles.control, isTorchOn && styles.selectedControl]}
          >
            <Icon
              name={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
              style={isTorchOn ? styles.selectedControlContent : styles.controlContent}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  compactOverlay: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  // The shadow dims the picture around the target, which keeps white brackets visible on a white label.
  target: {
    flex: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.control,
    boxShadow: `0 0 0 600px ${fixedColors.cameraScrim}`,
  },
  compactTarget: { alignSelf: 'stretch' },
  bracket: {
    position: 'absolute',
    width: 28,
    height: 28,
    margin: -6,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.control + 6,
    borderColor: fixedColors.white,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  compactControls: { flexDirection: 'column' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: fixedColors.inkMuted,
    backgroundColor: fixedColors.cameraScrim,
  },
  entryButton: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  controlContent: { color: fixedColors.white },
  selectedControl: { backgroundColor: fixedColors.paleGold },
  selectedControlContent: { color: fixedColors.ink },
});
