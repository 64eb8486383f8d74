import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';

interface ChunkPlaceholderProps {
  status: 'loading' | 'failed';
  /** What the chunk draws, such as "map". */
  contentName: string;
}

/** Fills the area of a component that `useChunk` has not loaded. */
export function ChunkPlaceholder({ status, contentName }: ChunkPlaceholderProps): ReactNode {
  const failureText = useIsOnline()
    ? `The ${contentName} didn't load. Reload the page to see it.`
    : `The ${contentName} needs a connection.`;
  return (
    <Stack align="center" justify="center" isFlexible>
      {status === 'failed' && <Text color="muted">{failureText}</Text>}
    </Stack>
  );
}
