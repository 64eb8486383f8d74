import { memo, type ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { type IconName, maxFontScales, radius } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Touchable } from '../actions/Touchable';
import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Box } from '../layout/Box';

export interface NavigationItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export interface NavigationProps<Key extends string> {
  items: readonly NavigationItem<Key>[];
  activeKey: Key | undefined;
  onSelect: (key: Key) => void;
}

interface NavigationTabProps<Key extends string> {
  item: NavigationItem<Key>;
  isActive: boolean;
  onSelect: (key: Key) => void;
  style: StyleProp<ViewStyle>;
}

function UnmemoizedTab<Key extends string>({
  item,
  isActive,
  onSelect,
  style,
}: NavigationTabProps<Key>): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'subtle';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(item.key)}
      style={[styles.tab, style]}
    >
      <Box collapsable={false} style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={item.icon} color={color} />
      </Box>
      <Text
        variant="labelMedium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.navigation}
      >
        {item.label}
      </Text>
      <Badge count={item.badgeCount ?? 0} style={styles.badge} />
    </Touchable>
  );
}

const NavigationTab = memo(UnmemoizedTab) as typeof UnmemoizedTab;

export function NavigationTabs<Key extends string>({
  items,
  activeKey,
  onSelect,
  tabStyle,
}: NavigationProps<Key> & { tabStyle: StyleProp<ViewStyle> }): ReactNode {
  return items.map((item) => (
    <NavigationTab
      key={item.key}
      item={item}
      isActive={item.key === activeKey}
      onSelect={onSelect}
      style={tabStyle}
    />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.banner },
  indicator: { alignItems: 'center', justifyContent: 'center', width: 56, height: 30, borderRadius: 15 },
  activeIndicator: { backgroundColor: colors.secondaryContainer },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 6 },
}));
