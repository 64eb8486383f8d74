import { Image } from 'expo-image';
import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import mapboxLogo from '@/assets/images/mapbox-logo.svg';
import { Row, Text } from '@/components/core';
import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

const credits = [
  ['© Mapbox', 'https://www.mapbox.com/about/maps/'],
  ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['Improve this map', 'https://www.mapbox.com/map-feedback/'],
] as const;

/** The logo and links that Mapbox's terms require on every map with its tiles. */
export function MapAttribution(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.logoFrame}>
        <Image source={mapboxLogo} alt="Mapbox" contentFit="contain" style={styles.logo} />
      </View>
      <Row canWrap justify="end" gap="xs" style={styles.credits}>
        {credits.map(([text, url]) => (
          <Link key={url} href={url} target="_blank" rel="noreferrer">
            <Text variant="bodySmall" color="subtle">
              {text}
            </Text>
          </Link>
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The platform's map draws its own logo in the bottom left corner.
  logoFrame: { position: 'absolute', top: spacing.sm, left: spacing.md, pointerEvents: 'none' },
  logo: { width: 81, height: 20 },
  credits: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderTopLeftRadius: radius.small,
    backgroundColor: colors.elevation.level1,
  },
}));
