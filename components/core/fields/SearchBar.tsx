import { type ReactNode, type Ref, use, useState } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { spacing } from '@/constants';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { getMarkerProps } from '@/lib/keyboard/markers';
import { useSettingsStore } from '@/store/settings';

import { IconButton } from '../actions/IconButton';
import { KeyCap } from '../display/KeyCap';
import { Box } from '../layout/Box';
import { Row, Stack } from '../layout/Stack';
import { OverlayContext } from '../overlays/OverlayContext';
import { TextField } from './TextField';

const DEBOUNCE_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 200;

interface SearchBarProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  /** The search in effect. Changing it, for example to clear the filters, replaces the typed text. */
  value: string;
  /** Receives the trimmed text after a pause in typing, and at once on Enter or Clear. */
  onChange: (search: string) => void;
  onSubmit?: (search: string) => void;
  placeholder?: string;
  /** Shows the filter button. */
  onOpenFilters?: () => void;
  filterCount?: number;
  /** Further IconButtons, with `variant="secondary"`. */
  actions?: ReactNode;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

function SearchKeyHint(): ReactNode {
  const { isDesktop } = useBreakpoints();
  const isEnabled = useSettingsStore((settings) => settings.hasCharacterShortcuts);
  if (Platform.OS !== 'web' || !isDesktop || !isEnabled || use(OverlayContext)) return null;
  return (
    <Box aria-hidden style={styles.hint}>
      <KeyCap label="/" />
    </Box>
  );
}

export function SearchBar({
  label,
  value,
  onChange,
  onSubmit,
  placeholder = label,
  onOpenFilters,
  filterCount,
  actions,
  autoFocus,
  ref,
}: SearchBarProps): ReactNode {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const [emittedValue, setEmittedValue] = useState(value);

  function emitChange(search: string): void {
    setEmittedValue(search);
    onChange(search);
  }
  const scheduleChange = useDebouncedCallback(() => emitChange(text.trim()), DEBOUNCE_DELAY_MS);

  if (value !== previousValue) {
    setPreviousValue(value);
    setEmittedValue(value);
    // The echo of this component's own change must not overwrite text typed since.
    if (value !== emittedValue) setText(value);
  }

  return (
    <Row>
      <Stack isFlexible>
        <TextField
          {...getMarkerProps('search')}
          ref={ref}
          label={label}
          isLabelHidden
          icon="search"
          placeholder={placeholder}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={(nextText) => {
            setText(nextText);
            scheduleChange();
          }}
          onSubmitEditing={() => {
            scheduleChange.flush();
            onSubmit?.(text.trim());
          }}
          trailing={
            text === '' ? (
              <SearchKeyHint />
            ) : (
              <IconButton
                icon="close"
                label="Clear text"
                onPress={() => {
                  setText('');
                  emitChange('');
                }}
              />
            )
          }
        />
      </Stack>
      {onOpenFilters && (
        <IconButton
          variant="secondary"
          icon="tune"
          label="Filters"
          shortcut="filter"
          badgeCount={filterCount}
          onPress={onOpenFilters}
        />
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { marginRight: spacing.md },
});
