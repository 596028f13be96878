import { readdirSync, readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api';

import { keychain } from '../fakes/expoSecureStore';
import {
  disk,
  launch,
  openApp,
  openTab,
  pause,
  press,
  server,
  setAirplaneMode,
} from '../support/app';
import {
  deviceOf,
  expectText,
  GUEST,
  MARA,
  NEEDS_CONNECTION,
  NOT_ACCREDITED,
  openAsMara,
  PASSWORD,
  signIn,
  type,
} from './support';

async function mailedPath() {
  const outbox = `${await server.dataDir()}/outbox`;
  const mail = await waitFor(() => readFileSync(`${outbox}/${readdirSync(outbox)[0]}`, 'utf8'));
  return /\/members\/set-password\S+/.exec(mail.replace(/=\r\n/g, '').replace(/=3D/g, '='))[0];
}

describe('signing in', () => {
  test('acceptance check 10: an accredited account reaches Members Home', async () => {
    await openApp();
    await openTab('Members');
    await press('Sign in');
    expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
    await signIn(MARA, 'not her password');
    await expectText('The email address or the password is wrong.');
    await signIn(MARA);

    for (const tile of [
      'My Profile',
      'Directory',
      'Contact Requests',
      'Messages',
      'Rights & Sales',
    ]) {
      await expectText(tile);
    }
    await openApp({ link: '/members' });
    await expectText('Mara Lindqvist');
  });

  test('acceptance check 10: an account without accreditation is told so', async () => {
    await openApp({ link: '/members' });
    await signIn(GUEST);
    await expectText(NOT_ACCREDITED);
    expect(screen.queryByText('Directory')).toBeNull();
    await press('Sign out');
    await expectText('Forgot password');
  });

  test('a mailed link sets a new password, once', async () => {
    await openApp({ link: '/members' });
    await press('Forgot password');
    await type('Email', MARA);
    await press('Send link');
    await expectText('Check your mail');

    const link = await mailedPath();
    const choose = async password => {
      await type('New password', password);
      await press('Save and sign in');
    };
    await openApp({ link });
    await choose('short');
    await expectText('Use at least 8 characters.');
    await choose('a much longer one');
    await expectText('Mara Lindqvist');

    await openApp({ link });
    await choose('yet another one');
    await expectText('This link has expired or was already used.');
  });

  test('works with a broken keychain, until the app is closed', async () => {
    keychain.isBroken = true;
    await openApp({ link: '/members' });
    await signIn(MARA);
    await expectText('Mara Lindqvist');
  });

  test('a token left by an earlier installation is not used', async () => {
    keychain.values.set('foyer.memberToken', (await deviceOf(MARA)).token);
    await launch('/members');
    await press('English');
    await expectText('Forgot password');
    expect(keychain.values.size).toBe(0);
  });
});

describe('the end of a sign-in', () => {
  test('signing out leaves nothing on the device, in memory or on the server', async () => {
    const device = await openAsMara();
    await press(/^Messages/);
    await expectText('Inês Carvalho');
    await press('Back');
    await press('Sign out');
    await waitFor(() => expect(device.call('GET', '/me')).rejects.toThrow('401'));
    expect(keychain.values.size).toBe(0);
    const saved = [...disk.values.values()].join();
    for (const secret of ['Inês', 'Lindqvist', device.token]) expect(saved).not.toContain(secret);

    // With the threads out of reach, anything shown to the next member would be left over.
    await server.behave('fail', { path: '/threads' });
    await signIn('press@example.org');
    await press(/^Messages/);
    await expectText(/The server has a problem/);
    expect(screen.queryByText('Inês Carvalho')).toBeNull();
  });

  test('a 401 clears the token and returns to sign-in', async () => {
    const device = await openAsMara();
    await expectText('Directory');
    await device.call('POST', '/auth/sign-out', {});
    await press('Directory');
    await expectText('Your sign-in has ended. Please sign in again.');
    expect(keychain.values.size).toBe(0);
  });

  test('a revocation closes the area at the next request', async () => {
    await openAsMara();
    await expectText('Directory');
    await server.run('revoke', MARA);
    await press('Directory');
    await expectText(NOT_ACCREDITED);
  });
});

describe('trouble', () => {
  test('acceptance check 9: offline, Members asks for a connection', async () => {
    await openAsMara();
    await expectText('Mara Lindqvist');
    await setAirplaneMode(true);
    await openApp({ link: '/members' });
    await expectText(NEEDS_CONNECTION);
    await setAirplaneMode(false);
    await expectText('Mara Lindqvist');

    await setAirplaneMode(true);
    await press('Sign out');
    await expectText('Forgot password');
    await expectText(NEEDS_CONNECTION);
  });

  test('a failing server is reported, and can be tried again', async () => {
    await server.behave('fail', { path: '/directory' });
    await openAsMara('/members/directory');
    await expectText(/The server has a problem/);
    await server.behave('normal');
    await press('Try again');
    await expectText('Kenji Morita');
  });

  test('a slow server is given up on after the timeout', async () => {
    expect(api.defaults.timeout).toBe(15_000);
    await openApp({ link: '/members' });
    await server.behave('slow', { path: '/auth', delayMs: 1_500 });
    const timeout = jest.replaceProperty(api.defaults, 'timeout', 200);
    await signIn(MARA);
    await expectText(NEEDS_CONNECTION).finally(() => timeout.restore());
    expect(screen.getByLabelText('Password').props.value).toBe(PASSWORD);
  });

  test('a refusal with an unknown code is read by its status', async () => {
    await server.behave('refuse', { path: '/me', status: 403 });
    await openAsMara();
    await expectText(NOT_ACCREDITED);
    await server.behave('normal');
    await press('Try again');
    await expectText('Mara Lindqvist');
  });
});

describe('Rights & Sales', () => {
  test('acceptance check 12: a member sees it on the film page, a visitor does not', async () => {
    await openAsMara('/film/quiet');
    await expectText('Rights & Sales');
    await expectText('Maré Alta Sales');
    await expectText('Germany, Austria, Switzerland, France');

    keychain.values.clear();
    const asked = (await server.requests()).length;
    await openApp({ link: '/film/quiet' });
    await screen.findByTestId('screening-s1');
    await pause(100);
    expect(screen.queryByText('Rights & Sales')).toBeNull();
    expect((await server.requests()).slice(asked).join()).not.toContain('/sales');
  });

  test('the list is searched and leads to the film, in German too', async () => {
    await openAsMara('/members/sales', 'de');
    await screen.findAllByText('Deutschland, Österreich, Schweiz, Frankreich');
    await type('Titel oder Weltvertrieb', 'quiet');
    await waitFor(() => expect(screen.getAllByText('Freie Territorien')).toHaveLength(1));
    await press(/stille Jahr/i);
    expect(await screen.findByTestId('screening-s1')).toBeVisible();
  });
});
