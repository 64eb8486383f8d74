import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { useSessionStore } from '@/store/session';

interface ProductImageProps {
  imageUrl: string | null;
  size?: number;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
}

/** Memoised, because on the web each new `source` object is downloaded again. */
export const ProductImage = memo(function ProductImage({
  imageUrl,
  size = 44,
  label = '',
}: ProductImageProps): ReactNode {
  const styles = useStyles();
  const token = useSessionStore((session) => session.token);
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}>
      <Icon name="inventory-2" size={size * 0.45} color="muted" />
      {imageUrl !== null && token !== null && (
        <Image
          key={imageUrl}
          source={{ uri: apiBaseUrl + imageUrl, headers: { authorization: `Bearer ${token}` } }}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.neutral.fill,
  },
}));
