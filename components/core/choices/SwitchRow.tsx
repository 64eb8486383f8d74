import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { fixedColors, type IconName } from '@/constants';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ListRow } from '../display/ListRow';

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
  const { colors } = useAppTheme();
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
        <View aria-hidden {...{ inert: true }} style={styles.indicator}>
          <Switch
            value={isChecked}
            color={fixedColors.white}
            thumbColor={isChecked ? fixedColors.white : colors.outline}
            trackColor={{ false: colors.surfaceVariant, true: colors.primaryContainer }}
            ios_backgroundColor={colors.surfaceVariant}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
