import { deburr } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { VirtualList } from '../data/VirtualList';
import { EmptyState } from '../feedback/EmptyState';
import { PickerField, type PickerFieldProps } from '../fields/PickerField';
import { SearchBar } from '../fields/SearchBar';
import { Stack } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import type { Option, SingleChoiceProps } from './Option';
import { OptionRow } from './OptionRow';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

interface OptionSheetProps<Value extends string> extends Pick<
  SingleChoiceProps<Value>,
  'options' | 'value' | 'onChange'
> {
  isOpen: boolean;
  title: string;
  /** Says how to add an option when there are none. */
  emptyMessage?: string;
  onClose: () => void;
}

function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Options in a Sheet, which closes on a choice. A long list gets a search box. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  options,
  value,
  emptyMessage,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  if (!isOpen) return null;

  function handleClose(): void {
    setSearch('');
    onClose();
  }

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <OptionRow
        option={option}
        isChecked={option.value === value}
        onPress={() => {
          handleClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet isOpen title={title} onClose={handleClose}>
        {options.length > 0 ? (
          <Stack gap="sm">
            {options.map((option) => (
              <Fragment key={option.value}>{renderOption(option)}</Fragment>
            ))}
          </Stack>
        ) : (
          <EmptyState icon="inbox" title="Nothing to choose from" message={emptyMessage} />
        )}
      </Sheet>
    );
  }

  const searchText = normalizeSearchText(search);
  return (
    <Sheet
      isOpen
      title={title}
      isScrollable={false}
      toolbar={<SearchBar label="Search options" value={search} onChange={setSearch} />}
      onClose={handleClose}
    >
      <VirtualList
        items={options.filter(({ label, description }) =>
          normalizeSearchText(`${label} ${description ?? ''}`).includes(searchText),
        )}
        getItemKey={(option) => option.value}
        renderItem={renderOption}
        empty={
          <EmptyState
            icon="search-off"
            title="No matches"
            message="Check the spelling, or try fewer letters."
          />
        }
      />
    </Sheet>
  );
}

export interface SelectFieldProps<Value extends string>
  extends SingleChoiceProps<Value>, Pick<PickerFieldProps, 'placeholder' | 'onClear'> {
  emptyMessage?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  emptyMessage,
  ...pickerProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={pickerProps.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
