import { mapValues } from 'es-toolkit';

import { createThemedStyles } from '@/hooks/useAppTheme';

export const useToneFillStyles = createThemedStyles(({ tones }) =>
  mapValues(tones, (tone) => ({ backgroundColor: tone.fill })),
);
