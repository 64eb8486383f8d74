import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';

import { radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

/** It is never cached, since the image cache outlives the session. */
export function DeliveryPhoto({ source }: { source: ImageSource | null }): ReactNode {
  const styles = useStyles();
  return (
    <Image
      source={source}
      alt="Delivery photo"
      accessibilityLabel="Delivery photo"
      contentFit="contain"
      cachePolicy="none"
      style={styles.photo}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { height: 220, borderRadius: radius.banner, backgroundColor: colors.surfaceVariant },
}));
