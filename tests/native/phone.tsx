import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ServicesProvider } from '@/context/ServicesProvider';
import { createFakePushService } from '@/dev/fakePushService';
import type { LocationFix } from '@/lib/location/locationService';
import { queryClient } from '@/store/queryCache';
import { endSession } from '@/store/session';

/** The result of `startApi` in the test file's environment. */
export const api = globalThis.testApi;
export const pushService = createFakePushService();

const routeContext = getMockContext('app');
const display = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** A browser accepts a string outside <Text>, and a phone crashes on it. */
function assertNoBareStrings() {
  const children = screen.UNSAFE_root.findAllByType('View').flatMap((view) => view.children);
  expect(children.filter((child) => typeof child === 'string')).toEqual([]);
}

/** The path of every screen, with its `[id]` or `[name]` segment. */
export const routePatterns = routeContext
  .keys()
  .filter((fileName) => !/_layout|\+|sign-in/.test(fileName))
  .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

/** Opens `path`, waits for its requests, and fails if the screen crashes. */
export async function openRoute(path: string) {
  await act(async () => router.replace(path));
  await waitFor(
    () => expect({ path, requestCount: queryClient.isFetching() }).toEqual({ path, requestCount: 0 }),
    { timeout: 90_000 },
  );
  assertNoBareStrings();
  const hasCrashed = screen.queryByText(/queued work are still on this device/) !== null;
  expect({ path, hasCrashed }).toEqual({ path, hasCrashed: false });
}

/** Gives each test a signed-out app, and fails it if the app logs a warning or an error. */
export function setUpPhone() {
  Dimensions.set({ window: display, screen: display });
  configure({ asyncUtilTimeout: 20_000 });
  const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

  beforeEach(() => {
    // Replies arrive over real sockets at any time, so state updates cannot all be inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    for (const spy of consoleSpies) spy.mockClear();
    // Only the in-memory API has fresh data for each test.
    if (!api.resetState) return;
    api.resetState();
    setAirplaneMode(false);
  });
  afterEach(() => {
    cleanup();
    endSession('signed_out');
    expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
}

export function setAirplaneMode(isEnabled: boolean) {
  api.faults.mode = isEnabled ? 'unreachable' : 'none';
  const state = { isConnected: !isEnabled, isInternetReachable: !isEnabled };
  for (const [notifyListener] of jest.mocked(NetInfo.addEventListener).mock.calls)
    act(() => notifyListener(state));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the control to be enabled. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  assertNoBareStrings();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the real routes, signs in and opens `path`. `fix` is what the GPS reports. */
export async function openApp(username: string, path?: string, fix?: LocationFix) {
  const location = { getCurrentFix: async () => (fix ? { status: 'available', fix } : { status: 'denied' }) };
  render(
    <ServicesProvider services={{ location, pushServices: [pushService] }}>
      <ExpoRoot context={routeContext} location="/" />
    </ServicesProvider>,
  );
  await fillField('Username', username);
  await fillField('Password', api.password);
  await pressControl('Sign in');
  await screen.findByRole('heading', { name: 'Dashboard' });
  if (path) act(() => router.navigate(path));
}

export async function scanWithCamera(data: string) {
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  await act(async () => camera.props.onBarcodeScanned({ type: 'code128', data }));
}

export function drawSignature() {
  const points = [130, 50, 130, 70, 120, 90].map((y, index) => ({ x: 40 + index * 40, y }));
  act(() => fireGestureHandler(getByGestureTestId('signature-gesture'), points));
}
