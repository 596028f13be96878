import { useRef } from 'react';

import { commonStrings } from '@/i18n/common';
import { copyText } from '@/services/clipboard';
import { openInAppBrowser, openOutside, shareLink } from '@/services/links';

import { useFeedback } from './useFeedback';
import { useStrings } from './useLanguage';

const DOUBLE_TAP_MS = 1000;

export interface Links {
  openOutside(url: string): void;
  openInApp(url: string): void;
  share(title: string, url: string): void;
}

/** Opens a link once for a double tap, and offers to copy one that does not open. */
export function useLinks(): Links {
  const { notify } = useFeedback();
  const strings = useStrings(commonStrings);
  const last = useRef({ url: '', at: 0 });

  const copy = async (url: string): Promise<void> =>
    notify({ text: (await copyText(url)) ? strings.linkCopied : strings.copyFailed(url) });

  const open = (url: string, opener: (url: string) => Promise<void>): void => {
    const at = performance.now();
    if (last.current.url === url && at - last.current.at < DOUBLE_TAP_MS) return;
    last.current = { url, at };
    opener(url).catch(() =>
      notify({
        text: strings.linkFailed,
        action: { label: strings.copyLink, onPress: () => void copy(url) },
      }),
    );
  };

  return {
    openOutside: url => open(url, openOutside),
    openInApp: url => open(url, openInAppBrowser),
    share: (title, url) =>
      open(url, async () => {
        if (!(await shareLink(title, url))) await copy(url);
      }),
  };
}
