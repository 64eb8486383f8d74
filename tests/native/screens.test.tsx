/** @jest-environment ./tests/native/seededEnvironment.js */
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { decodePath } from '@/domain/planning/paths';
import { reportNameSchema } from '@/domain/reports/requests';
import { showToast } from '@/lib/toast';

import {
  api,
  fillField,
  findButton,
  openApp,
  openRoute,
  pressControl,
  routePatterns,
  scanWithCamera,
  setUpPhone,
} from './phone';

const isIos = Platform.OS === 'ios';

const getModals = () => screen.UNSAFE_queryAllByType(Modal);
const getFirstItem = async (path: string) => (await api.manager.get(path)).items[0];
const getFirstRow = async (source: string) =>
  (await api.pool.query(`select id from ${source} limit 1`)).rows[0];

function showKeyboard(height: number) {
  const endCoordinates = { screenX: 0, screenY: 844 - height, width: 390, height };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

setUpPhone();

test('every route renders its data', async () => {
  const confirmedOrder = await getFirstItem('/orders?status=confirmed');
  const labelledOrder = await getFirstItem('/orders?status=labelled');
  const purchaseOrder = await getFirstRow(`purchase_orders where status = 'open'`);
  const recordsByDirectory = {
    admin: await getFirstItem('/users'),
    connection: await getFirstItem('/connections'),
    customer: await getFirstItem('/customers'),
    dispatch: labelledOrder,
    order: confirmedOrder,
    pack: confirmedOrder,
    'pick-list': await getFirstItem('/pick-lists'),
    product: await getFirstRow('products'),
    'purchase-order': purchaseOrder,
    receiving: purchaseOrder,
    restock: labelledOrder,
    return: await getFirstItem('/returns'),
    route: await getFirstRow(`routes where status = 'active'`),
    stock: await getFirstRow('stock_documents'),
    stocktake: await getFirstItem('/stocktakes'),
    stop: await getFirstRow(`stops where status = 'pending'`),
    transfer: await getFirstItem('/transfers'),
  };
  const paths = routePatterns.flatMap((pattern) =>
    pattern.includes('[name]')
      ? reportNameSchema.options.map((name) => pattern.replace('[name]', name))
      : pattern.replace('[id]', () => recordsByDirectory[pattern.split('/')[1]].id),
  );
  await openApp('manager');

  for (const path of paths) {
    await openRoute(path);
    const hasFailed = screen.queryAllByText("Couldn't load this").length > 0;
    expect({ path, hasFailed }).toEqual({ path, hasFailed: false });
  }
}, 600_000);

test('a camera scan and a hardware scan each pick a unit', async () => {
  const { id, lines } = await api.manager.get(`/pick-lists/${(await getFirstItem('/pick-lists')).id}`);
  const [firstSku, secondSku] = lines.flatMap((line) =>
    Array(line.qty - line.qtyPicked).fill(line.product.sku),
  );
  const findProgress = (addedQty: number) =>
    screen.findByText(new RegExp(`^${lines[0].qtyPicked + addedQty} of \\d+ picked$`));
  await openApp('warehouse', `/pick-list/${id}`);
  await findProgress(0);

  await scanWithCamera(firstSku);
  await findProgress(1);
  fireEvent.changeText(
    screen.getByTestId('hardware-scanner-input', { includeHiddenElements: true }),
    `${secondSku}\n`,
  );
  await findProgress(2);
  await findButton('Sync status: Synced');
});

test('a compact camera yields to the keyboard, and not to an input view without height', async () => {
  await openApp('warehouse', `/pack/${(await getFirstItem('/orders?status=confirmed')).id}`);
  await waitFor(() => screen.UNSAFE_getByType('CameraView'));

  showKeyboard(300);
  expect(screen.UNSAFE_queryAllByType('CameraView')).toHaveLength(0);
  showKeyboard(0);
  expect(screen.UNSAFE_queryAllByType('CameraView')).toHaveLength(1);
});

test('a dialog over a sheet is no second modal on iOS, and Discard closes both', async () => {
  await openApp('manager', '/admin');
  await pressControl('Edit company details');
  await fillField('Company name', 'Harbour Supplies');
  await pressControl('Close');

  await findButton('Discard');
  expect(getModals()).toHaveLength(isIos ? 1 : 2);
  await pressControl('Discard');
  expect(getModals()).toHaveLength(0);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

if (isIos) {
  test("the map has the route's line and a marker for each stop", async () => {
    const { id } = await getFirstRow(`routes where status = 'active'`);
    const { polyline, stops } = await api.manager.get(`/routes/${id}`);
    await openApp('manager', `/route/${id}`);
    const getMapProps = (name: string) =>
      screen.UNSAFE_root.findAll((node) => name in node.props).map((node) => node.props[name]);

    await waitFor(() => expect(getMapProps('coordinates')[0]).toHaveLength(decodePath(polyline).length));
    for (const { lat, lng } of stops.filter((stop) => stop.lat !== null))
      expect(getMapProps('coordinate')).toContainEqual({ latitude: lat, longitude: lng });
  });

  test('a visible toast moves to a new window layer when a dialog opens over a sheet', async () => {
    const getToastLayer = () =>
      screen.UNSAFE_getAllByType(FullWindowOverlay).find((layer) => within(layer).queryByText('Not saved'));
    await openApp('manager', '/admin');
    await pressControl('Edit company details');
    await fillField('Company name', 'Harbour Supplies');
    act(() => showToast({ type: 'error', title: 'Not saved' }));
    const initialLayer = getToastLayer();

    await pressControl('Close');
    await findButton('Discard');
    expect([undefined, initialLayer].includes(getToastLayer())).toBe(false);
    await pressControl('Dismiss message');
  });

  test('the photo picker opens after its menu has closed', async () => {
    const modalCounts = [];
    jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
      modalCounts.push(getModals().length);
      return { canceled: true, assets: null };
    });
    await openApp('manager', `/product/${(await getFirstRow('products')).id}`);
    await pressControl(/^(Add|Change) photo/);
    await pressControl('Choose photo');

    await waitFor(() => expect(modalCounts).toEqual([0]));
  });
} else {
  test('a toast appears inside an open sheet, and stays when the sheet closes', async () => {
    await openApp('manager', '/admin');
    await pressControl('Edit company details');
    act(() => showToast({ type: 'error', title: 'Not saved' }));

    expect(within(getModals()[0]).getByText('Not saved')).toBeOnTheScreen();
    await pressControl('Close');
    expect(getModals()).toHaveLength(0);
    await screen.findByText('Not saved');
  });

  test("the back button opens a new order's previous step", async () => {
    await openApp('office', `/order/new?customerId=${(await getFirstItem('/customers')).id}`);
    await findButton(/^Next: /);
    if (screen.queryByText('Next: items')) await pressControl('Next: items');
    await findButton('Next: delivery');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await findButton('Next: items');
  });
}
