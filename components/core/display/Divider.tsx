import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/useAppTheme';

import { Box } from '../layout/Box';

export function Divider(): ReactNode {
  return <Box style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
