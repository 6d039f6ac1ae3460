import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';

import { ADMIN, setUpKitchen } from '../../backend/src/testing/fixture';

configure({ asyncUtilTimeout: 30_000 });

let server: ChildProcess;
let url: string;

beforeAll(async () => {
  server = spawn(process.execPath, [path.join(__dirname, '../../dist/cli.js')], {
    env: { HOST: '127.0.0.1', PORT: '0', DATABASE_URL: ':memory:' },
  });
  const [welcome] = await once(server.stdout!, 'data');
  url = process.env.KITCHEN_SERVER_URL = /http:\/\/[\d.:]+/.exec(String(welcome))![0];
});

afterAll(async () => {
  server.kill();
  await once(server, 'close');
});

async function tap(testID: string) {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testID));
}

const goTo = async (name: string) => fireEvent.press(await screen.findByRole('tab', { name }));

test('on a phone the real routes sign in, place an order, show it on a board and hand it over', async () => {
  const kitchen = await setUpKitchen(url);
  renderRouter(path.join(__dirname, '../app'));
  jest.useRealTimers();
  // The server's replies and events arrive outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  await tap(`staff-${ADMIN.name}`);
  for (const digit of ADMIN.pin) await tap(`key-${digit}`);
  await tap('key-enter');
  await goTo('Counter');
  for (const item of ['Dal', 'Roti', 'Roti']) await tap(`item-${item}`);
  await tap('cart');
  fireEvent.changeText(screen.getByLabelText('Quantity of Roti'), '੪');
  await tap('submit-order');
  expect(await screen.findByTestId('order-number')).toHaveTextContent('1');
  expect(screen.getByTestId('order-qr')).toBeOnTheScreen();

  await goTo('Stations');
  await tap('station-Tandoor');
  expect(await screen.findByTestId('card-1')).toHaveTextContent(/4Roti.*1 × Dal/);

  await goTo('Pickup');
  await tap('order-1');
  await tap('hand-over-Tandoor');
  await tap('hand-over-Curry');
  await screen.findByTestId('undo-1-Curry');
  await waitFor(async () => {
    expect((await kitchen.snapshot()).orders).toMatchObject([
      { status: 'picked_up', total_cents: 400 },
    ]);
  });

  // The token is in the keychain and nowhere else, and the PIN is nowhere.
  const { staff } = JSON.parse((await getItemAsync('kitchen.session'))!).state;
  expect(Object.keys(staff).sort()).toEqual(['name', 'role', 'staffId', 'token']);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(staff.token);
});
