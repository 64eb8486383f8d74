import { type ReactNode, useEffect, useState } from 'react';

import { type DateInput, formatLastUpdated } from '@/lib/format';

import { Text } from './Text';

const REFRESH_INTERVAL_MS = 30_000;

export function LastUpdated({ at }: { at: DateInput }): ReactNode {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return (
    <Text variant="bodySmall" color="muted">
      {formatLastUpdated(at, nowMs)}
    </Text>
  );
}
