import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

/** Buttons that share a row and wrap when their labels do not fit. The main action goes last, and is widest. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {buttons.map((button, index) => (
        <View key={button.key} style={[styles.item, index === buttons.length - 1 && styles.mainItem]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
  mainItem: { flexGrow: 3 },
});
