import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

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

/** The whole row is the switch; the track only shows its state. */
export function SwitchRow({
  label,
  description,
  isChecked,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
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
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 3,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.outline },
  checkedThumb: { width: 22, height: 22, backgroundColor: colors.onPrimaryContainer },
}));
