import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';

import {
  api,
  drawSignature,
  fillField,
  findButton,
  openApp,
  openRoute,
  pressControl,
  pushService,
  routePatterns,
  scanWithCamera,
  setAirplaneMode,
  setUpPhone,
} from './phone';

const METRES_PER_DEGREE_LATITUDE = 111_319.5;

const { data } = api;
const getOrder = (customerName: string) => data.orders.find((order) => order.customerName === customerName);
const getStockLevel = (name: string) => data.products.find((product) => product.name === name).stockLevels[0];
const getStop = () => data.routes[0].stops[0];

async function openDispatch({ number }) {
  await pressControl('Warehouse', 'tab');
  await pressControl(new RegExp(number));
  await screen.findByText('0 of 2 boxes');
}

async function checkInAtDistance(distanceM: number) {
  const { id, lat, lng } = getStop();
  const fix = { lat: lat + distanceM / METRES_PER_DEGREE_LATITUDE, lng, accuracyM: 10 };
  await openApp('driver', `/stop/${id}`, fix);
  await pressControl('Check in');
  return fix;
}

setUpPhone();

test.each([
  ['warehouse', ['Dashboard', 'Orders', 'Warehouse', 'More']],
  ['driver', ['Dashboard', 'Deliveries', 'More']],
  ['office', ['Dashboard', 'Orders', 'More']],
  ['manager', ['Dashboard', 'Orders', 'Warehouse', 'Deliveries', 'More']],
])('acceptance check 1: valid credentials open Dashboard with the %s tabs', async (role, expectedTabs) => {
  await openApp(role);

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  await screen.findByText(/^No to-dos/);
  const tabs = within(screen.getByLabelText('Main')).getAllByRole('tab');
  expect(tabs).toHaveLength(expectedTabs.length);
  for (const [index, tab] of tabs.entries()) expect(tab).toHaveTextContent(new RegExp(expectedTabs[index]));
});

test('acceptance check 2: of 3 marketplace orders with one already imported, 2 are imported as new', async () => {
  await openApp('office', '/orders');
  await findButton(/Ada Byrne/);
  await pressControl('Fetch new orders');

  await screen.findByText('2 new orders imported');
  for (const name of [/Ben Cole/, /Cara Dunn/]) expect(await findButton(name)).toHaveTextContent(/New/);
});

test('acceptance check 3: dispatch is confirmed only after every box and the label are scanned', async () => {
  const order = getOrder('Dev Patel');
  await openApp('warehouse');
  await openDispatch(order);

  for (const [index, { mark }] of order.boxes.entries()) {
    await scanWithCamera(mark);
    await screen.findByText(`${index + 1} of 2 boxes`);
    expect(await findButton('Confirm dispatch')).toBeDisabled();
  }
  await scanWithCamera(order.shipment.trackingNo);
  await pressControl('Confirm dispatch');
  await waitFor(() =>
    expect(order).toMatchObject({ status: 'dispatched', shipment: { status: 'in_transit' } }),
  );
  await screen.findByText('Dispatched');
});

test('acceptance check 4: a box of another order gives "Box not on this order" and changes nothing', async () => {
  const originalOrders = JSON.stringify(data.orders);
  await openApp('warehouse', `/dispatch/${getOrder('Dev Patel').id}`);
  await screen.findByText('0 of 2 boxes');
  await scanWithCamera(getOrder('Eve Marsh').boxes[0].mark);

  await screen.findByText(/Box not on this order/);
  expect(screen.getByText('0 of 2 boxes')).toBeOnTheScreen();
  expect(await findButton('Confirm dispatch')).toBeDisabled();
  expect(JSON.stringify(data.orders)).toBe(originalOrders);
});

test('acceptance check 5: 80 m from a stop, Check in records arrival, coordinates and distance', async () => {
  const { lat, lng } = await checkInAtDistance(80);

  await screen.findByText('Arrived');
  await waitFor(() =>
    expect(getStop()).toMatchObject({
      status: 'arrived',
      checkInLat: lat,
      checkInLng: lng,
      distanceM: 80,
      flag: null,
    }),
  );
});

test('acceptance check 6: 400 m away, a note is required and the stop is arrived and flagged', async () => {
  await checkInAtDistance(400);
  await pressControl('Save check-in');
  await screen.findByRole('alert', { name: /Add a note/ });
  expect(getStop().status).toBe('pending');

  await fillField('Note', 'Road closed');
  await pressControl('Save check-in');
  await screen.findByText('Flagged');
  await waitFor(() =>
    expect(getStop()).toMatchObject({ status: 'arrived', flag: 'distance_exceeded', note: 'Road closed' }),
  );
});

test('acceptance check 7: an empty pad is blocked, and a stroke with a name delivers the stop', async () => {
  await checkInAtDistance(20);
  await pressControl('Deliver');
  await fillField('Recipient name', 'Priya Shah');
  expect(await findButton('Save')).toBeDisabled();

  drawSignature();
  await pressControl('Save');
  await screen.findByText('Route finished');
  await waitFor(() => expect(getStop().status).toBe('delivered'));
  expect(data.signatures).toMatchObject([
    { recipientName: 'Priya Shah', svgPath: expect.stringMatching(/^M40 130L/) },
  ]);
});

test('acceptance check 8: a receipt of 5 units in airplane mode is queued, then raises the stock by 5', async () => {
  await openApp('warehouse', '/warehouse');
  await pressControl(/Receiving/, 'tab');
  await findButton(/PO-1001/);
  setAirplaneMode(true);

  await pressControl(/PO-1001/);
  await fillField('Quantity of Beans', '5');
  await pressControl('Complete receipt');
  await findButton('Sync status: 1 queued');
  expect(getStockLevel('Beans').onHand).toBe(12);

  setAirplaneMode(false);
  await findButton('Sync status: Synced');
  expect(getStockLevel('Beans').onHand).toBe(17);
});

test('acceptance check 9: after a dispatch, the product is under low stock and a low-stock push arrives', async () => {
  const order = getOrder('Finn Walsh');
  expect(getStockLevel('Grinder')).toMatchObject({ onHand: 6, reserved: 0, reorderPoint: 5 });
  await openApp('warehouse');
  await findButton(/^Low stock/);
  await openDispatch(order);
  for (const code of [...order.boxes.map((box) => box.mark), order.shipment.trackingNo])
    await scanWithCamera(code);
  await pressControl('Confirm dispatch');

  await waitFor(() => expect(data.notifications).toHaveLength(1));
  await pushService.emitNotification(data.notifications[0].content);
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Low stock', body: 'Grinder: 5 available at Main warehouse.' } }],
  ]);

  await pressControl('Back');
  await pressControl('Dashboard', 'tab');
  await pressControl(/^Low stock/);
  await findButton(/Grinder/);
  expect(screen.queryByText('Mug')).toBeNull();
});

test('acceptance check 10: a return of 3 units of 2 delivered shows a validation error and is not created', async () => {
  await openApp('warehouse', '/return/new');
  await fillField('Search orders', 'price');
  await pressControl(/Gwen Price/);
  await fillField('Quantity of Mug', '3');
  await pressControl('Next');

  await screen.findByText(/Only 2 can be returned/);
  expect(data.returns).toHaveLength(0);
});

test('acceptance check 11: add "Check dock 2", tick it, then delete it; the to-do list ends empty', async () => {
  await openApp('driver');
  await screen.findByText(/^No to-dos/);
  await fillField('New to-do', 'Check dock 2');
  await pressControl('Add to-do');
  await pressControl(/Check dock 2/, 'checkbox');
  await screen.findByRole('checkbox', { checked: true });
  await waitFor(() => expect(data.todos).toMatchObject([{ text: 'Check dock 2', done: true }]));

  await pressControl('Delete Check dock 2');
  await screen.findByText(/^No to-dos/);
  await waitFor(() => expect(data.todos).toHaveLength(0));
});

test('a hardware scan into a focused quantity field keeps its number and counts the item', async () => {
  const [{ id, lines }] = data.purchaseOrders;
  const { sku } = lines.find((line) => line.name === 'Beans');
  await openApp('warehouse', `/receiving/${id}`);
  await fillField('Quantity of Beans', '5');

  const field = screen.getByLabelText('Quantity of Beans');
  act(() => {
    fireEvent(field, 'change', { nativeEvent: { text: sku } });
    fireEvent.changeText(field, sku);
    fireEvent(field, 'blur');
    fireEvent(field, 'endEditing');
  });
  await waitFor(() => expect(screen.getByLabelText('Quantity of Beans')).toHaveDisplayValue('6'));
});

test('every route with an id renders its error state for an unknown record', async () => {
  await openApp('manager');
  for (const pattern of routePatterns.filter((candidate) => candidate.includes('[id]')))
    await openRoute(pattern.replace('[id]', '00000000-0000-4000-8000-00000000ffff'));
});
