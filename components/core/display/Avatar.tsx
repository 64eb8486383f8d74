import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies, type Tone } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatInitials } from '@/lib/format';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = 'info' }: AvatarProps): ReactNode {
  const { text, fill } = useAppTheme().tones[tone];
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={formatInitials(name)}
        size={size}
        color={text}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: fill }}
        labelStyle={{ fontFamily: fontFamilies.bold, fontSize: size * 0.36 }}
      />
    </View>
  );
}
