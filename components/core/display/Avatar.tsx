import type { ReactNode } from 'react';

import { radius, type Tone } from '@/constants';
import { formatInitials } from '@/lib/format';

import { Stack } from '../layout/Stack';
import { Text } from './Text';
import { useToneFillStyles } from './toneStyles';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = 'info' }: AvatarProps): ReactNode {
  const fillStyles = useToneFillStyles();
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={[fillStyles[tone], { width: size, height: size, borderRadius: radius.pill }]}
    >
      <Text
        color={tone}
        weight="bold"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size }}
      >
        {formatInitials(name)}
      </Text>
    </Stack>
  );
}
