import BottomSheet, { BottomSheetView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

const HANDLE_HEIGHT = 24;

interface BottomPanelProps {
  isFullHeight: boolean;
  canDragToClose: boolean;
  onClose: () => void;
  children: ReactNode;
}

// The library's own handle and background expose slider roles that nothing can operate.
function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

export function BottomPanel({
  isFullHeight,
  canDragToClose,
  onClose,
  children,
}: BottomPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationsMs.sheet });
  // The container shrinks when the keyboard opens.
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const maxHeight = containerHeight - HANDLE_HEIGHT - spacing.huge;

  return (
    <View style={styles.container} onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}>
      <BottomSheet
        // Otherwise the container clips, and a browser scrolls it when content takes focus during the slide.
        detached={Platform.OS === 'web'}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={canDragToClose}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        animationConfigs={animationConfigs}
        handleComponent={Handle}
        backgroundComponent={null}
        style={styles.sheet}
        onClose={onClose}
      >
        <BottomSheetView>
          <View
            tabIndex={-1}
            style={[
              styles.content,
              { maxHeight, paddingBottom: insets.bottom },
              isFullHeight && { height: maxHeight },
            ]}
          >
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.elevation.level2,
  },
  handle: { alignItems: 'center', justifyContent: 'center', height: HANDLE_HEIGHT },
  indicator: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.secondary },
  content: { outlineStyle: 'solid', outlineWidth: 0 },
}));
