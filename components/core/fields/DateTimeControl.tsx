import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { formatDate } from '@/lib/format';

import { Button } from '../actions/Button';
import { ActionBar } from '../layout/ActionBar';
import { Stack } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import type { DateTimeControlProps } from './DateTimeControlProps';
import { PickerField } from './PickerField';

const valueFormats = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The picker takes a time as a Date. This day has no daylight saving transition.
const TIME_REFERENCE_DATE = '2001-01-10';

function parseLocalDate(text: string | null | undefined): Date | undefined {
  return text ? dayjs(text).toDate() : undefined;
}

export function DateTimeControl({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  isClearable,
  ...fieldProps
}: DateTimeControlProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const pickerProps = { mode, minimumDate: parseLocalDate(minDate), maximumDate: parseLocalDate(maxDate) };

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(dayjs(date).format(valueFormats[mode]));
  }

  function openPicker(): void {
    const initialDate =
      parseLocalDate(value && (isDate ? value : `${TIME_REFERENCE_DATE}T${value}`)) ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value && isDate ? formatDate(value) : value}
        icon={isDate ? 'event' : 'schedule'}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {draftDate && (
        <Sheet
          isOpen
          title={fieldProps.label}
          onClose={() => setDraftDate(null)}
          footer={
            <ActionBar>
              <Button label="Done" onPress={() => commitDate(draftDate)} />
            </ActionBar>
          }
        >
          <Stack align="center">
            <DateTimePicker
              {...pickerProps}
              value={draftDate}
              display={isDate ? 'inline' : 'spinner'}
              themeVariant={isDark ? 'dark' : 'light'}
              accentColor={colors.primary}
              onValueChange={(_event, date) => setDraftDate(date)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
