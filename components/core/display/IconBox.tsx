import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, radius, type Tone } from '@/constants';

import { Box } from '../layout/Box';
import { Icon } from './Icon';
import { useToneFillStyles } from './toneStyles';

const iconSizes = { small: 18, medium: 20, large: 24, hero: 32 };

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof iconSizes;
}

export const IconBox = memo(function IconBox({
  icon,
  tone = 'info',
  size = 'medium',
}: IconBoxProps): ReactNode {
  const fillStyles = useToneFillStyles();
  return (
    <Box style={[styles.box, styles[size], fillStyles[tone]]}>
      <Icon name={icon} size={iconSizes[size]} color={tone} />
    </Box>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 38, height: 38, borderRadius: radius.control },
  large: { width: 48, height: 48, borderRadius: radius.banner },
  hero: { width: 64, height: 64, borderRadius: radius.pill },
});
