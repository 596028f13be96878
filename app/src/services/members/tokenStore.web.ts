// A browser has no keychain. Session storage survives a reload and ends with the tab.
const KEY = 'foyer.memberToken';

export async function readToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token) sessionStorage.setItem(KEY, token);
  else sessionStorage.removeItem(KEY);
}
