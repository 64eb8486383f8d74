import { type ReactNode, useState } from 'react';

import { Button } from '../actions/Button';
import { ActionBar } from '../layout/ActionBar';
import { Sheet } from './Sheet';

interface FilterSheetProps<Filters> {
  isOpen: boolean;
  /** The filters in effect. */
  value: Filters;
  /** The filters that Reset restores. */
  defaultValue: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
  children: (draft: Filters, updateDraft: (changes: Partial<Filters>) => void) => ReactNode;
}

function OpenFilterSheet<Filters>({
  value,
  defaultValue,
  onApply,
  onClose,
  children,
}: FilterSheetProps<Filters>): ReactNode {
  const [draft, setDraft] = useState(value);

  function handleApply(): void {
    onApply(draft);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Filters"
      onClose={onClose}
      footer={
        <ActionBar>
          <Button variant="secondary" label="Reset" onPress={() => setDraft(defaultValue)} />
          <Button label="Apply" onPress={handleApply} />
        </ActionBar>
      }
    >
      {children(draft, (changes) => setDraft((current) => ({ ...current, ...changes })))}
    </Sheet>
  );
}

/** Edits a copy of the filters, which takes effect on Apply. */
export function FilterSheet<Filters extends object>(props: FilterSheetProps<Filters>): ReactNode {
  return props.isOpen ? <OpenFilterSheet {...props} /> : null;
}
