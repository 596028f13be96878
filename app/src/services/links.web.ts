/** In a new tab: expo-linking would replace the app's own. Rejects when nothing opens. */
export async function openOutside(url: string): Promise<void> {
  // With `noopener` a blocked tab looks like an opened one, so the opener is cut off by hand.
  const tab = window.open(url, '_blank');
  if (!tab) throw new Error('The browser blocked the new tab');
  tab.opener = null;
}

export const openInAppBrowser = openOutside;

/** False where there is no share sheet. */
export async function shareLink(title: string, url: string): Promise<boolean> {
  try {
    await navigator.share({ title, url });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export function openingLink(): string | null {
  return window.location.href;
}

export function linkPrefixes(): string[] {
  return [window.location.origin];
}
