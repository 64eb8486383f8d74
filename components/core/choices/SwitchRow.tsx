import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { fixedColors, type IconName } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ListRow } from '../display/ListRow';
import { Box } from '../layout/Box';

export interface SwitchRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  description?: string;
  icon?: IconName;
  isCard?: boolean;
  isDisabled?: boolean;
}

/** The whole row is the switch. `inert` keeps the indicator out of a browser's tab order. */
export function SwitchRow({
  label,
  description,
  isChecked,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  // A white thumb has no contrast with the light theme's cards.
  const checkedThumbColor = isDark ? fixedColors.white : colors.primaryContainer;
  const checkedTrackColor = isDark ? colors.primaryContainer : colors.inversePrimary;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      title={label}
      subtitle={description}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Box aria-hidden {...{ inert: true }} style={styles.indicator}>
          <Switch
            value={isChecked}
            color={checkedThumbColor}
            thumbColor={isChecked ? checkedThumbColor : colors.outline}
            trackColor={{ false: colors.surfaceVariant, true: checkedTrackColor }}
            ios_backgroundColor={colors.surfaceVariant}
          />
        </Box>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
