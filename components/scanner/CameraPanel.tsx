import { useKeepAwake } from 'expo-keep-awake';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { Platform, View } from 'react-native';

import { Icon, Row, Stack, Text } from '@/components/core';
import { fixedColors, radius, spacing } from '@/constants';
import type { Scan } from '@/domain/barcodes/scan';
import { useIsScreenVisible } from '@/hooks/scanner/useIsScreenVisible';
import { useIsTopmost } from '@/hooks/scanner/useIsTopmost';
import { useLatestRef } from '@/hooks/scanner/useLatestRef';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { createCameraScanFilter } from '@/lib/scanner/cameraScanFilter';
import { createPriorityRegistry } from '@/lib/scanner/priorityRegistry';

import { CameraOverlay } from './CameraOverlay';
import { CameraPreview } from './CameraPreview';
import type { CameraStatus } from './CameraPreviewProps';
import { CameraSettingsButton } from './CameraSettingsButton';
import { HardwareScannerInput } from './HardwareScannerInput';

export type CameraSize = 'full' | 'compact' | 'hidden';

interface CameraPanelProps {
  size: CameraSize;
  status: CameraStatus;
  isEntryOpen: boolean;
  /** Without it, codes that come into view are tracked but not reported. */
  onScan: ((scan: Scan) => void) | null;
  onStatusChange: (status: CameraStatus) => void;
  onEntryOpenChange: (isOpen: boolean) => void;
}

/** A viewfinder in a sheet takes the camera from the one on the screen under it. */
const visiblePanels = createPriorityRegistry<number>();

export function hasCameraFailed({ state }: CameraStatus): boolean {
  return state === 'denied' || state === 'unavailable';
}

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The camera with its controls, or the reason why there is none. Memoised, so that a scan does not render it. */
export const CameraPanel = memo(function CameraPanel({
  size,
  status,
  isEntryOpen,
  onScan,
  onStatusChange,
  onEntryOpenChange,
}: CameraPanelProps): ReactNode {
  const styles = useStyles();
  const isActive = useIsTopmost(visiblePanels, useIsScreenVisible());
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  // Outlives the preview, so that a code still in view when the camera restarts is not counted again.
  const [filterNewScans] = useState(() =>
    createCameraScanFilter({ isSingleCodeDecoder: Platform.OS === 'android' }),
  );
  const onScanRef = useLatestRef(onScan);

  const handleFrame = useCallback(
    (scans: Scan[]) => filterNewScans(scans, performance.now()).forEach((scan) => onScanRef.current?.(scan)),
    [filterNewScans, onScanRef],
  );

  const failureTitle = status.state === 'denied' ? 'Camera access is off' : 'No camera available';
  const settingsButton = <CameraSettingsButton onRetry={() => setAttemptCount(attemptCount + 1)} />;
  return (
    <>
      {isActive && <WakeLock />}
      {isActive && <HardwareScannerInput />}
      <View style={hasCameraFailed(status) ? styles.hidden : styles[size]}>
        {isActive && size !== 'hidden' && (
          <CameraPreview
            key={attemptCount}
            isTorchOn={isTorchOn}
            onFrame={handleFrame}
            onStatusChange={onStatusChange}
          />
        )}
        {!hasCameraFailed(status) && (
          <CameraOverlay
            isCompact={size === 'compact'}
            hasTorch={status.state === 'running' && status.hasTorch}
            isTorchOn={isTorchOn}
            isEntryOpen={isEntryOpen}
            onTorchChange={setIsTorchOn}
            onEntryOpenChange={onEntryOpenChange}
          />
        )}
      </View>
      {hasCameraFailed(status) && size === 'compact' && (
        <Row canWrap padding="xs" justify="end" style={[styles.notice, styles.compactNotice]}>
          <Text variant="titleSmall" style={styles.compactNoticeText}>
            {failureTitle}
          </Text>
          {settingsButton}
        </Row>
      )}
      {hasCameraFailed(status) && size === 'full' && (
        <Row canWrap gap="md" padding="lg" style={styles.notice}>
          <Row gap="md" align="start" style={styles.noticeText}>
            <Icon name="no-photography" />
            <Stack gap="none" isFlexible>
              <Text variant="titleMedium">{failureTitle}</Text>
              <Text color="subtle">Use a barcode scanner, or type the code.</Text>
            </Stack>
          </Row>
          <View style={styles.noticeAction}>{settingsButton}</View>
        </Row>
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors, borderWidth, hasLargeText }) => ({
  full: { height: 240, backgroundColor: fixedColors.ink },
  compact: { height: 148, backgroundColor: fixedColors.ink },
  hidden: { display: 'none' },
  notice: {
    borderRadius: radius.panel,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  compactNotice: { paddingLeft: spacing.lg },
  compactNoticeText: { flex: 1, minWidth: hasLargeText ? '60%' : 80 },
  noticeText: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
  noticeAction: { flexGrow: 1 },
}));
