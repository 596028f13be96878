import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';

import { App } from '@/App';

import { smallFeed, startStandIn } from '../../../server/test/standIn';
import { disk } from '../fakes/asyncStorage';
import { phone } from '../fakes/expoCalendarPhone';
import { setConnected } from '../fakes/expoNetwork';

export { disk, smallFeed };

/** The stand-in server, fresh for each test of a file that imports this module. */
export const server = {} as Awaited<ReturnType<typeof startStandIn>>;

const EVE_OF_FESTIVAL = '2027-02-11T12:00:00+01:00';
const realNow = Date.now.bind(Date);
const foregroundListeners = new Set<(state: string) => void>();

configure({ asyncUtilTimeout: 25_000 });

beforeAll(async () => {
  Object.assign(server, await startStandIn());
  process.env.EXPO_PUBLIC_API_URL = server.url;
});
afterAll(() => server.stop());

beforeEach(async () => {
  // The app works on its own between a test's steps, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await server.reset();
  disk.reset();
  phone.reset();
  setConnected(true);
  setTime(EVE_OF_FESTIVAL);
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }] as never);
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  jest.mocked(Linking.openSettings).mockReset().mockResolvedValue();
  jest
    .mocked(WebBrowser.openBrowserAsync)
    .mockReset()
    .mockResolvedValue({ type: 'opened' } as never);
  jest.mocked(Clipboard.setStringAsync).mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'prefetch').mockReset().mockResolvedValue(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener: never) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });
});
afterEach(closeApp);

/** Sets the device's clock, which then runs on. */
export function setTime(time: string) {
  const shift = Date.parse(time) - realNow();
  Date.now = () => realNow() + shift;
}

export const pause = (ms = 30) => act(() => new Promise(resolve => setTimeout(resolve, ms)));

let isOpen = false;

/** Ends the app after its pending writes. The disk stays. */
export async function closeApp() {
  if (!isOpen) return;
  isOpen = false;
  await pause(60);
  screen.unmount();
}

/** Starts (or restarts) the app and waits for nothing. `link` is a path, or a whole address. */
export async function launch(link?: string) {
  await closeApp();
  jest
    .mocked(Linking.getLinkingURL)
    .mockReturnValue(link?.startsWith('/') ? `foyer:/${link}` : (link ?? null));
  isOpen = true;
  render(<App />);
}

/** Starts (or restarts) the app past the language picker, and waits until it has a programme. */
export async function openApp({
  link,
  language = 'en',
}: { link?: string; language?: 'de' | 'en' } = {}) {
  await closeApp();
  if (!disk.values.has('foyer:settings')) {
    disk.values.set('foyer:settings', JSON.stringify({ version: 1, state: { language } }));
  }
  await launch(link);
  await screen.findAllByRole('heading', { includeHiddenElements: true });
  await waitFor(() => expect(disk.values.has('foyer:programme')).toBe(true));
}

export async function returnToForeground() {
  await act(async () => [...foregroundListeners].forEach(listener => listener('active')));
}

/** Publishes a feed and lets the open app fetch it, as it does in the foreground 31 minutes later. */
export async function syncTo(feed: object) {
  await server.publish(feed);
  await syncAgain();
}

export async function syncAgain() {
  await pause();
  const before = disk.values.get('foyer:settings');
  const lastSync = (text?: string) => JSON.parse(text ?? '{}').state?.lastSyncAt;
  setTime(new Date(Date.now() + 31 * 60_000).toISOString());
  await returnToForeground();
  await waitFor(() =>
    expect(lastSync(disk.values.get('foyer:settings'))).not.toBe(lastSync(before)),
  );
}

export async function setAirplaneMode(isOn: boolean) {
  await server.behave(isOn ? 'offline' : 'normal');
  await act(async () => setConnected(!isOn));
}

/** Presses the button with this accessible name, on the screen or in one row. */
export async function press(
  name: string | RegExp,
  scope: Pick<typeof screen, 'findByRole'> = screen,
) {
  fireEvent.press(await scope.findByRole('button', { name }));
  await pause(0);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
  await pause(0);
}

/** Queries inside `screening-s1` or `event-e1`. */
export const row = (testId: string) => within(screen.getByTestId(testId));
