import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { FontSource } from 'expo-font';

import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interMedium from '@/assets/fonts/Inter-Medium.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';

/** The text families and the icon font. */
export const fontAssets: Record<string, FontSource> = {
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
  'Inter-Bold': interBold,
  ...MaterialIcons.font,
};
