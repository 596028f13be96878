import type { Feed } from '@foyer/core/feed/schema';

import { api, REQUEST_TIMEOUT_MS } from './api';

export async function fetchProgrammeVersion(): Promise<string> {
  const { data } = await api.get<{ version?: unknown } | null>('/programme/meta');
  // A hotel's sign-in page also answers with 200.
  if (typeof data?.version !== 'string') throw new Error('The answer is not a programme version');
  return data.version;
}

export async function fetchProgramme(): Promise<Feed> {
  const download = new AbortController();
  // A large programme on a slow line may take long; only a download that stalls is given up.
  const giveUpLater = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => download.abort(), REQUEST_TIMEOUT_MS);
  let timer = giveUpLater();
  const onDownloadProgress = (): void => {
    clearTimeout(timer);
    timer = giveUpLater();
  };

  const [{ data }, { checkFeed }] = await Promise.all([
    api
      .get<unknown>('/programme', { timeout: 0, signal: download.signal, onDownloadProgress })
      .finally(() => clearTimeout(timer)),
    import('@foyer/core/feed/check'),
  ]);
  const checked = checkFeed(data);
  if (!checked.ok) throw new Error('The programme is not valid');
  return checked.feed;
}
