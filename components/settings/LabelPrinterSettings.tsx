import type { ReactNode } from 'react';

import { RadioGroup, Section, type Option } from '@/components/core';
import type { LabelFormat } from '@/domain/printing/schemas';
import { updateSettings, useSettingsStore } from '@/store/settings';

const formatOptions: Option<LabelFormat>[] = [
  { value: 'pdf', label: 'PDF', description: 'Any printer, from the print dialog' },
  { value: 'zpl_203', label: 'ZPL, 203 dpi', description: 'Most Zebra-style thermal printers' },
  { value: 'zpl_300', label: 'ZPL, 300 dpi', description: 'High-resolution thermal printers' },
];

export function LabelPrinterSettings(): ReactNode {
  const labelFormat = useSettingsStore((settings) => settings.labelFormat);
  return (
    <Section
      title="Label printer"
      variant="padded"
      caption={
        labelFormat === 'pdf'
          ? 'For the shipping, box, product and bin labels that you print from this device.'
          : "Printing labels on this device gives you a .zpl file. Open it with your printer's app."
      }
    >
      <RadioGroup
        label="Label format"
        isLabelHidden
        options={formatOptions}
        value={labelFormat}
        onChange={(format) => updateSettings({ labelFormat: format })}
      />
    </Section>
  );
}
