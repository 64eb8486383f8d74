import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants';

import { Box } from '../layout/Box';

/** Buttons that share a row and wrap when their labels do not fit. The main action goes last, and is widest. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <Box style={styles.group}>
      {buttons.map((button, index) => (
        <Box key={button.key} style={[styles.item, index === buttons.length - 1 && styles.mainItem]}>
          {button}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
  mainItem: { flexGrow: 3 },
});
