import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { ReportChart } from '@/components/reports/chart/ReportChart';
import { AppThemeProvider } from '@/components/shell/root/AppThemeProvider';

test.each([false, true])(
  'a chart draws its bars without a warning when isHorizontal is %s',
  async (isHorizontal) => {
    const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
    const series = [{ label: 'Web', color: '#2F7BFF' }];
    const bars = [
      { label: '1 Jan', values: [3] },
      { label: '2 Jan', values: [-1] },
    ];
    render(<ReportChart title="Orders" {...{ series, bars, isHorizontal }} />, { wrapper: AppThemeProvider });
    fireEvent(
      screen.root.find((node) => node.props.onLayout),
      'layout',
      { nativeEvent: { layout: { width: 320 } } },
    );

    expect(await screen.findByLabelText('Orders. 1 Jan: Web 3. 2 Jan: Web -1')).toBeTruthy();
    expect(screen.UNSAFE_getAllByType(Rect).filter(({ props }) => props.fill === '#2F7BFF')).toHaveLength(2);
    for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
  },
);
