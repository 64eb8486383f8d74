import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/constants';

/** A loading bay with its shutter half raised and a box in the doorway. */
export function Logo({ size = 88 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={fixedColors.cobalt} />
      <Path
        d="M22 72V33a10 10 0 0 1 10-10h32a10 10 0 0 1 10 10v39"
        fill="none"
        stroke={fixedColors.white}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M33 33.5h30M33 41.5h30" stroke={fixedColors.white} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M37 50h7.5v10l3.5-2.2 3.5 2.2V50H59a4 4 0 0 1 4 4v17a4 4 0 0 1-4 4H37a4 4 0 0 1-4-4V54a4 4 0 0 1 4-4z"
        fill={fixedColors.gold}
      />
    </Svg>
  );
}
