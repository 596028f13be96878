import type { ReactNode } from 'react';

import { Page } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';

export function InfoPage(): ReactNode {
  return <Page title={useStrings(commonStrings).tabs.info}>{null}</Page>;
}
