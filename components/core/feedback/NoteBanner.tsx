import type { ReactNode } from 'react';

import { Banner } from './Banner';

/** The note that a person wrote on a record. */
export function NoteBanner({ note }: { note: string }): ReactNode {
  return <Banner tone="warning" icon="sticky-note-2" title="Note" message={note} />;
}
