import { fireEvent, screen } from '@testing-library/react-native';

import { keychain } from '../fakes/expoSecureStore';
import { openApp, press, server } from '../support/app';

// The stand-in's members: Mara is a contact of Inês, was asked by Tomasz and has asked Kenji.
export const MARA = 'industry@example.org';
export const INES = 'ines@example.org';
export const GUEST = 'guest@example.org';
export const PASSWORD = 'foyer-demo-pass';

export const NEEDS_CONNECTION = "Members' area needs a connection";
export const NOT_ACCREDITED = 'Your account is not accredited for this year';

beforeEach(() => {
  keychain.values.clear();
  keychain.isBroken = false;
});

/** The API as another device of this member would call it. */
export async function deviceOf(email) {
  const axios = require('axios').create({ baseURL: server.url });
  const { token } = (await axios.post('/auth/sign-in', { email, password: PASSWORD })).data;
  const headers = { Authorization: `Bearer ${token}` };
  const call = async (method, url, data?) => (await axios({ method, url, data, headers })).data;
  return { token, call };
}

/** Starts the app as Mara, who signed in earlier, and returns her other device. */
export async function openAsMara(link = '/members', language?) {
  const device = await deviceOf(MARA);
  keychain.values.set('foyer.memberToken', device.token);
  await openApp({ link, language });
  return device;
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(email, password = PASSWORD) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeVisible();
}
