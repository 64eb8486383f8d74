import type { ReactNode } from 'react';

import { Icon } from '../display/Icon';

const markIcons = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

export function SelectionMark({
  type,
  isChecked,
}: {
  type: keyof typeof markIcons;
  isChecked: boolean;
}): ReactNode {
  return (
    <Icon
      name={markIcons[type][isChecked ? 'checked' : 'unchecked']}
      color={isChecked ? 'accent' : 'muted'}
    />
  );
}
