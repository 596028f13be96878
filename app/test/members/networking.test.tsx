import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pause, press, server } from '../support/app';
import { deviceOf, expectText, INES, NEEDS_CONNECTION, openAsMara, type } from './support';

const valueOf = label => screen.getByLabelText(label).props.value;
const gone = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const confirm = async name =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

describe('My Profile', () => {
  test('refuses what is too long, keeps the text when saving fails, and then saves', async () => {
    const mara = await openAsMara('/members/profile');
    await type('Bio', 'x'.repeat(501));
    await press('Save');
    await expectText('Use at most 500 characters.');

    await type('Bio', 'Buying documentaries.');
    await press('Festival');
    fireEvent.press(screen.getByRole('switch', { name: 'Visible in directory' }));
    await server.behave('offline');
    await press('Save');
    await expectText(NEEDS_CONNECTION);
    await press('Back');
    await press('Keep editing');

    await server.behave('normal');
    await press('Save');
    await screen.findByText('Profile saved');
    expect(await mara.call('GET', '/profile')).toMatchObject({
      bio: 'Buying documentaries.',
      categories: ['distributor', 'festival'],
      visible: false,
    });
    await press('Back');
    await expectText('Sign out');
  });

  test('takes a photo from the picker, without losing what was typed', async () => {
    const picks = base64 =>
      jest
        .mocked(launchImageLibraryAsync)
        .mockResolvedValue({ canceled: false, assets: [{ base64 }] });
    await openAsMara('/members/profile');
    await type('Role', 'Unsaved');
    picks(btoa('no picture'));
    await press('Choose photo');
    await expectText(/This picture cannot be used/);

    picks(readFileSync(`${__dirname}/../../src/assets/images/favicon.png`, 'base64'));
    await press('Choose photo');
    const [photo] = await screen.findAllByTestId('member-photo', { includeHiddenElements: true });
    expect(JSON.stringify(photo.props.source)).toContain('data:image/jpeg;base64,/9j/');
    await press('Remove photo');
    await gone('Remove photo');
    expect(valueOf('Role')).toBe('Unsaved');
  });

  test('is deleted after a question, with its messages', async () => {
    await openAsMara('/members/profile');
    await type('Role', 'Unsaved');
    await press('Delete profile');
    await press('Delete for good');
    await press('Messages');
    await expectText('No messages yet');
  });
});

describe('the directory and requests', () => {
  test('searches and filters', async () => {
    await openAsMara('/members/directory');
    await expectText('Amara Okonkwo');
    await press('Sales');
    await expectText('Kenji Morita');
    expect(screen.queryByText('Amara Okonkwo')).toBeNull();
    await type('Company', 'mare');
    await gone('Kenji Morita');
    await expectText('Inês Carvalho');
    await type('Search members', 'zelazny');
    await expectText('No member matches');
    await press('Reset search');
    await expectText('Tomasz Żelazny');
  });

  test('a 429 shows the daily limit and keeps the text; later the request goes', async () => {
    await openAsMara('/members/directory');
    await press(/^Lea Brandstätter/);
    await type('Message (optional)', 'About a score');
    await server.behave('refuse', { path: '/requests', status: 429 });
    await press('Send contact request');
    await expectText(/daily limit of 50 contact requests/);

    await server.behave('normal');
    await press('Send contact request');
    await expectText('Pending');
    const lea = await deviceOf('lea@example.org');
    expect(await lea.call('GET', '/requests')).toMatchObject([{ message: 'About a score' }]);
    await press('Withdraw');
    await expectText('Send contact request');
  });

  test('acceptance check 11: accepting a request opens a conversation', async () => {
    await openAsMara();
    await press('Contact Requests, 1 new');
    await press('Accept');
    await press('Write message');
    await type('Message', 'Send it over.');
    await press('Send');
    await expectText('Send it over.');
    await waitFor(() => expect(valueOf('Message')).toBe(''));

    const tomasz = await deviceOf('tomasz@example.org');
    const [{ id, lastMessage }] = await tomasz.call('GET', '/threads');
    expect(lastMessage.body).toBe('Send it over.');
    await tomasz.call('POST', `/threads/${id}/messages`, { body: 'On its way.' });
    await expectText('On its way.');
  });

  test('declining asks first, and hides the requester', async () => {
    const mara = await openAsMara('/members/requests');
    await press('Decline');
    await expectText('Decline Tomasz Żelazny?');
    await confirm('Decline');
    await expectText('No incoming requests');
    expect(await mara.call('GET', '/directory?q=tomasz')).toEqual([]);

    const [{ id }] = await mara.call('GET', '/requests?direction=outgoing');
    await press('Outgoing');
    expect(
      within(await screen.findByTestId(`request-${id}`)).getByText('Kenji Morita'),
    ).toBeVisible();
  });
});

describe('a thread', () => {
  async function openThread() {
    const ines = await deviceOf(INES);
    const [{ id }] = await ines.call('GET', '/threads');
    const path = `/threads/${id}/messages`;
    return { ines, id, path, open: () => openAsMara(`/members/messages/${id}`) };
  }

  test('is marked unread until it has been opened', async () => {
    await openAsMara();
    await press('Messages, 1 new');
    await press(/^Inês Carvalho, 1 unread message/);
    await expectText(/Do you have half an hour/);
    await press('Back');
    expect(await screen.findByRole('button', { name: /^Inês Carvalho, Ten/ })).toBeVisible();
  });

  test('a failed send keeps its text, is not queued, and is posted once when resent', async () => {
    const { ines, path, open } = await openThread();
    const posted = async () => (await ines.call('GET', `${path}?after=3`)).map(({ body }) => body);
    await open();
    await type('Message', 'Ten is fine.');
    await server.behave('offline', { method: 'POST' });
    await press('Send');
    await expectText(NEEDS_CONNECTION);
    await server.behave('loseAnswer', { method: 'POST' });
    await pause(200);
    expect(await posted()).toEqual([]);

    await press('Send');
    await waitFor(async () => expect(await posted()).toEqual(['Ten is fine.']));
    await expectText(NEEDS_CONNECTION);
    expect(valueOf('Message')).toBe('Ten is fine.');
    await server.behave('normal');
    await press('Send');
    await waitFor(() => expect(valueOf('Message')).toBe(''));
    expect(await posted()).toEqual(['Ten is fine.']);
  });

  test('being declined is not mistaken for a lost accreditation', async () => {
    const { ines, id, open } = await openThread();
    await open();
    await type('Message', 'Hello?');
    await ines.call('PATCH', `/requests/${id}`, { action: 'decline' });
    await press('Send');
    await expectText('This contact was declined.');
    await press('Back');
    await press('Discard');
    await expectText('Mara Lindqvist');
  });

  test('opens at its newest messages, and loads earlier ones', async () => {
    const { ines, path, open } = await openThread();
    for (let n = 1; n <= 50; n++) await ines.call('POST', path, { body: `Note ${n}` });
    await open();
    await expectText('Note 50');
    expect(screen.queryByText(/half an hour/)).toBeNull();
    await press('Show earlier messages');
    await expectText(/half an hour/);
    await expectText('I would love to talk about your line-up.');
  });
});
