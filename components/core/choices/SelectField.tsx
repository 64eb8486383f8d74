import { deburr } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import type { QueryState } from '@/lib/query/queryState';

import { QueryFallback } from '../data/QueryFallback';
import { VirtualList } from '../data/VirtualList';
import { EmptyState } from '../feedback/EmptyState';
import { NoMatchesState } from '../feedback/NoMatchesState';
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
  /** The source of `options`. Until it has data, its loading, error or offline state replaces them. */
  query?: QueryState<unknown>;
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
  query,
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
    const fallback =
      query && query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState icon="inbox" title="Nothing to choose from" message={emptyMessage} />
      );
    return (
      <Sheet isOpen title={title} onClose={handleClose}>
        {options.length > 0 ? (
          <Stack gap="sm">
            {options.map((option) => (
              <Fragment key={option.value}>{renderOption(option)}</Fragment>
            ))}
          </Stack>
        ) : (
          fallback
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
          <NoMatchesState
            title="No matches"
            message="Check the spelling, or try fewer letters."
            onClearSearch={() => setSearch('')}
          />
        }
      />
    </Sheet>
  );
}

export interface SelectFieldProps<Value extends string>
  extends
    SingleChoiceProps<Value>,
    Pick<PickerFieldProps, 'placeholder' | 'onClear'>,
    Pick<OptionSheetProps<Value>, 'emptyMessage' | 'query'> {}

/** Returns the text for a value whose label is unknown because `query` has no data. */
function getPendingValueText(query: QueryState<unknown> | undefined): string | undefined {
  if (!query || query.data !== undefined) return undefined;
  return query.error || query.isPaused ? "Couldn't load the choices" : 'Loading…';
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  emptyMessage,
  query,
  placeholder,
  ...pickerProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        placeholder={(value && getPendingValueText(query)) || placeholder}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={pickerProps.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        query={query}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
