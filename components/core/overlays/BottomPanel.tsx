import BottomSheet, { BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, spacing } from '@/constants';

import { type BottomPanelProps, HANDLE_HEIGHT, PanelHandle, usePanelStyles } from './BottomPanelParts';

export function BottomPanel({
  isFullHeight,
  canDragToClose,
  onClose,
  children,
}: BottomPanelProps): ReactNode {
  const styles = usePanelStyles();
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationsMs.sheet });
  // The container shrinks when the keyboard opens.
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const maxHeight = containerHeight - HANDLE_HEIGHT - spacing.huge;

  return (
    <View style={styles.container} onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={canDragToClose}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        animationConfigs={animationConfigs}
        // The library's own handle and background expose slider roles that nothing can operate.
        handleComponent={PanelHandle}
        backgroundComponent={null}
        style={styles.sheet}
        onClose={onClose}
      >
        <BottomSheetView>
          <View style={[{ maxHeight, paddingBottom: insets.bottom }, isFullHeight && { height: maxHeight }]}>
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
