const WEB_URL = /^https?:\/\/([^\s/\\?#@:]+)(?::\d+)?(?:[/?#].*)?$/i;
const BARE_HOST = /^(?:[^\s/\\?#@:.]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]|$)/i;

/** An http(s) address that is safe to open, or undefined. `www.example.org` counts as https. */
export function webUrl(text: string | undefined): string | undefined {
  const trimmed = text?.trim().replace(/ /g, '%20') ?? '';
  const url = BARE_HOST.test(trimmed) ? `https://${trimmed}` : trimmed;
  const host = WEB_URL.exec(url)?.[1];
  // Android matches schemes in lower case only.
  return host && !host.includes('%') ? url.replace(/^https?/i, s => s.toLowerCase()) : undefined;
}

/** The host as people say it: lower case, without `www.`. */
export function hostOf(url: string): string {
  return (WEB_URL.exec(url)?.[1] ?? '').toLowerCase().replace(/^www\./, '');
}

const NETWORK_HOSTS = {
  Instagram: ['instagram.com'],
  Facebook: ['facebook.com', 'm.facebook.com', 'de-de.facebook.com', 'fb.com'],
  X: ['x.com', 'twitter.com', 'mobile.twitter.com'],
  YouTube: ['youtube.com', 'm.youtube.com', 'youtu.be'],
  TikTok: ['tiktok.com', 'vm.tiktok.com'],
  Vimeo: ['vimeo.com'],
  Letterboxd: ['letterboxd.com', 'boxd.it'],
  Threads: ['threads.net', 'threads.com'],
  Bluesky: ['bsky.app'],
  Mastodon: ['mastodon.social'],
  LinkedIn: ['linkedin.com'],
};
export type SocialNetwork = keyof typeof NETWORK_HOSTS;

/** By exact host, so that `instagram.com.example.org` is not dressed up as Instagram. */
export function socialNetworkOf(url: string): SocialNetwork | undefined {
  const host = hostOf(url);
  const networks = Object.keys(NETWORK_HOSTS) as SocialNetwork[];
  return networks.find(network => NETWORK_HOSTS[network].includes(host));
}

/** The address at which the app and its web build show a film, an event or a venue. */
export function pagePath(page: 'film' | 'event' | 'venue', id: string): string {
  return `/${page}/${encodeURIComponent(id)}`;
}
