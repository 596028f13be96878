import type { ReactNode } from 'react';

import { Page } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';

export function PlannerPage(): ReactNode {
  return <Page title={useStrings(commonStrings).tabs.planner}>{null}</Page>;
}
