// Works the real routes as a thumb would. Any warning or error on the way fails the test.
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { format } from 'node:util';

import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { SWRConfig } from 'swr';

configure({ asyncUtilTimeout: 60_000 });

const FROM_TOAST_LIBRARY = /^SafeAreaView has been deprecated/;
const complaints = new Set<string>();

beforeEach(() => {
  // The server's replies and events arrive outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  complaints.clear();
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.add(format(...parts)));
  }
});

afterEach(async () => {
  await cleanupAsync();
  require('@/stores/this-device').device.signOut();
  expect([...complaints].filter((words) => !FROM_TOAST_LIBRARY.test(words))).toEqual([]);
});

// SWR leaves a timer behind each read, which Jest would report as a leak.
afterAll(() => sleep(SWRConfig.defaultValue.loadingTimeout));

/** A phone refuses text outside <Text>, which a browser and the test renderer both accept. */
function findLooseText(node: any, parent?: string) {
  if (typeof node !== 'string')
    node?.children?.forEach((child: any) => findLooseText(child, node.type));
  else if (parent !== 'Text') complaints.add(`"${node}" is in a ${parent}, outside <Text>`);
}

/**
 * Not `renderRouter`, which fakes the timers. StatusBar would hand a fake immediate to Node's real
 * clearImmediate, which then miscounts and runs no more of them, and React draws nothing further.
 */
export function launch() {
  const routes = getMockContext(path.join(__dirname, '../../app'));
  let drawn: ReturnType<typeof render> | undefined = undefined;
  drawn = render(
    <Profiler id="app" onRender={() => findLooseText(drawn?.toJSON())}>
      <ExpoRoot context={routes} location="/" />
    </Profiler>,
  );
}

export async function tap(testID: string) {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testID));
}

export async function press(role: 'tab' | 'link' | 'button', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const shows = (testID: string, text: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

export async function signIn({ name, pin }: { name: string; pin: string }) {
  await tap(`staff-${name}`);
  for (const digit of pin) await tap(`key-${digit}`);
  await tap('key-enter');
  await shows('connection', /Live/);
}

export async function signOut() {
  await press('button', 'Sign out');
  await tap('confirm');
}
