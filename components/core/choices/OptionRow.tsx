import type { ReactNode } from 'react';

import { ListRow } from '../display/ListRow';
import type { Option } from './Option';
import { SelectionMark } from './SelectionMark';

interface OptionRowProps {
  option: Option;
  isChecked: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function OptionRow({ option, isChecked, onPress, isDisabled }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-label={option.label}
      aria-checked={isChecked}
      isCard
      isSelected={isChecked}
      isDisabled={isDisabled}
      icon={option.icon}
      title={option.label}
      subtitle={option.description}
      trailing={<SelectionMark type="radio" isChecked={isChecked} />}
      onPress={onPress}
    />
  );
}
