import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getItemAsync } from 'expo-secure-store';
import { RefreshControl, StatusBar } from 'react-native';

import { reportReachability } from '@/lib/connectivity';
import { loadTonePlayers } from '@/lib/scanner/scanFeedback';

import { api, findButton, openApp, pressControl, scanWithCamera, setAirplaneMode, setUpPhone } from './phone';

const { data } = api;
const getLabelledOrder = () => data.orders.find((order) => order.customerName === 'Dev Patel');

setUpPhone();

test('the session token is in the secure store, and not in AsyncStorage', async () => {
  await openApp('driver');
  await screen.findByText(/^No to-dos/);

  const { token } = JSON.parse(await getItemAsync('session'));
  expect(token).toEqual(expect.any(String));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('pull-to-refresh refetches the dashboard', async () => {
  await openApp('office');
  expect(await findButton(/Pending labels/)).toHaveTextContent(/0\s*Orders/);
  Object.assign(getLabelledOrder(), { status: 'packed', labelStatus: 'pending' });

  // The other tabs mount in the background, after the dashboard.
  const [dashboardControl] = screen.UNSAFE_getAllByType(RefreshControl);
  await act(async () => dashboardControl.props.onRefresh());
  await waitFor(async () => expect(await findButton(/Pending labels/)).toHaveTextContent(/1\s*Order/));
});

test("a stop's phone number opens the dialler", async () => {
  const [stop] = data.routes[0].stops;
  stop.order.phone = '+44 (0)117 496 0123';
  await openApp('driver', `/stop/${stop.id}`);
  await pressControl(/^Call/);

  expect(openURL).toHaveBeenLastCalledWith('tel:+441174960123');
});

test('a matching scan plays one tone and one haptic', async () => {
  const { id, boxes } = getLabelledOrder();
  await openApp('warehouse', `/dispatch/${id}`);
  await screen.findByText('0 of 2 boxes');
  await scanWithCamera(boxes[0].mark);

  await screen.findByText('1 of 2 boxes');
  expect(loadTonePlayers().match.play).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a denied camera offers the system settings', async () => {
  const permission = { granted: false, status: 'denied', canAskAgain: false };
  const getPermission = async () => permission;
  await jest.mocked(useCameraPermissions).withImplementation(
    () => [permission, getPermission, getPermission],
    async () => {
      await openApp('warehouse', `/dispatch/${getLabelledOrder().id}`);
      await pressControl('Open settings');
    },
  );

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the tab bar clears the home bar, and the status bar is light on the dark theme', async () => {
  await openApp('driver');
  await screen.findByText(/^No to-dos/);
  const nativeEvent = {
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    frame: { x: 0, y: 0, width: 390, height: 844 },
  };
  for (const provider of screen.UNSAFE_getAllByType('RNCSafeAreaProvider'))
    act(() => provider.props.onInsetsChange({ nativeEvent }));

  expect(screen.getByLabelText('Main')).toHaveStyle({ paddingBottom: 34 });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('a stop warns the driver of an order that was cancelled in the shop', async () => {
  const [stop] = data.routes[0].stops;
  stop.order.isCancelledAtSource = true;
  await openApp('driver', `/stop/${stop.id}`);

  expect(await screen.findByText(/^Check with the office before you hand it over/)).toBeOnTheScreen();
});

test('a reply that arrives straight after a failure checks connectivity again', async () => {
  await openApp('driver');
  await screen.findByText(/^No to-dos/);
  const refresh = jest.mocked(NetInfo.refresh).mockClear();

  reportReachability(false);
  setAirplaneMode(true);
  reportReachability(true);

  expect(refresh).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(refresh).toHaveBeenCalledTimes(2));
});
