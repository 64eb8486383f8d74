import { useState, type ReactNode } from 'react';

import { ActionBar, Button, RadioGroup, Sheet } from '@/components/core';
import { formatCount } from '@/lib/format';

const options = [
  { value: 'expected', label: 'Still to come', description: 'Keep the transfer open' },
  { value: 'lost', label: 'Lost on the way', description: 'Write it off and close the transfer' },
];

interface ShortReceiptSheetProps {
  qtyMissing: number;
  onSubmit: (closeShort: boolean) => void;
  onClose: () => void;
}

/** Mount it only while it is open. */
export function ShortReceiptSheet({ qtyMissing, onSubmit, onClose }: ShortReceiptSheetProps): ReactNode {
  const [value, setValue] = useState('expected');
  const isLost = value === 'lost';
  return (
    <Sheet
      isOpen
      title={`${formatCount(qtyMissing, 'unit')} short`}
      onClose={onClose}
      footer={
        <ActionBar>
          <Button
            variant={isLost ? 'danger' : 'primary'}
            label={isLost ? 'Save and write off' : 'Save receipt'}
            onPress={() => onSubmit(isLost)}
          />
        </ActionBar>
      }
    >
      <RadioGroup label="The rest is" options={options} value={value} onChange={setValue} />
    </Sheet>
  );
}
