import * as Sentry from '@sentry/react-native';

import { api } from '@/services/api';
import { reportCrash, startCrashReports } from '@/services/crashReports';

import { startStandIn } from '../../server/test/standIn';

const mockSent: string[] = [];

// The real SDK, with only its last step replaced.
jest.mock('@sentry/react-native', () => {
  // On import it starts an interval that nothing can stop, and that would keep Jest from ending.
  const interval = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0 as never);
  const actual = jest.requireActual('@sentry/react-native');
  interval.mockRestore();
  const transport = () => ({
    send: async envelope => void mockSent.push(JSON.stringify(envelope)),
    flush: async () => true,
  });
  return {
    ...actual,
    init: jest.fn(options => actual.init({ ...options, enableNative: false, transport })),
  };
});

const settle = () => new Promise(resolve => setTimeout(resolve, 50)).then(() => Sentry.flush());

afterAll(() => Sentry.close());

test('without a DSN, Sentry does not start', async () => {
  startCrashReports();
  reportCrash(new Error('Unheard'));
  await settle();
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a crash report holds the stack, and no credentials, token or message text', async () => {
  const server = await startStandIn();
  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.EXPO_PUBLIC_SENTRY_DSN = `${server.url.replace('//', '//key@')}/1`;
  startCrashReports();
  await settle();

  await server.behave('fail');
  const headers = { Authorization: 'Bearer SECRET-token' };
  Sentry.addBreadcrumb({ category: 'console', message: 'SECRET in the console' });
  Sentry.setExtra('state', 'SECRET state');
  await api
    .post('/auth/sign-in', { email: 'SECRET@example.org', password: 'SECRET-password' })
    .catch(reportCrash);
  await api
    .post('/threads/1/messages?q=SECRET', { body: 'SECRET message' }, { headers })
    .catch(reportCrash);
  reportCrash(new SyntaxError('Unexpected text "SECRET message"\nat SECRET second line'));
  reportCrash({ password: 'SECRET' });
  await settle();
  await server.stop();

  const outgoing = mockSent.join('\n');
  expect(outgoing).toContain('"type":"AxiosError"');
  expect(outgoing).toMatch(/"type":"SyntaxError".*"lineno":\d+/);
  expect(outgoing).not.toContain('SECRET');
});
