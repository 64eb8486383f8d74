import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { VirtualList } from '@/components/core/data/VirtualList';
import { VirtualListCell } from '@/components/core/data/VirtualListCell';
import { AppThemeProvider } from '@/components/shell/root/AppThemeProvider';

function createList(items) {
  return <VirtualList items={items} getItemKey={String} renderItem={(item: string) => <Text>{item}</Text>} />;
}

test("a row's layout event that arrives after the list has shrunk is ignored", () => {
  render(createList(['Mug', 'Jug', 'Lid']), { wrapper: AppThemeProvider });
  const { onLayout } = screen.UNSAFE_getAllByType(VirtualListCell)[2].findByType(View).props;

  screen.rerender(createList(['Mug']));

  expect(screen.queryByText('Lid')).toBeNull();
  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 48 } } })).not.toThrow();
});
