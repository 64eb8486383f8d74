import type { ReactNode } from 'react';

import { IconButton } from '@/components/core';
import { usePrintDocument } from '@/hooks/usePrintDocument';

export function PrintManifestButton({ routeId }: { routeId: string }): ReactNode {
  const { print, isPending } = usePrintDocument('renderRouteManifest');
  return (
    <IconButton
      icon="print"
      label="Print manifest"
      isDisabled={isPending}
      onPress={() => print({ params: { id: routeId } })}
    />
  );
}
