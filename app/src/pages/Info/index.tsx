import type { ReactNode } from 'react';

import { CalendarSettings } from '@/components/calendar/CalendarSettings';
import { Page, PageScroll } from '@/components/Page';
import { SectionBlock } from '@/components/SectionBlock';
import { useStrings } from '@/hooks/useLanguage';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { commonStrings } from '@/i18n/common';
import { infoStrings } from '@/i18n/info';
import { tw } from '@/utils/tw';

import { ArticleLinks } from './ArticleLinks';
import { LanguageSetting } from './LanguageSetting';
import { RefreshCard } from './RefreshCard';

/** Needs no programme: the language and the refresh button matter most when there is none. */
export function InfoPage(): ReactNode {
  const strings = useStrings(infoStrings);
  const refreshControl = useRefreshControl();
  return (
    <Page title={useStrings(commonStrings).tabs.info}>
      <PageScroll refreshControl={refreshControl} contentContainerStyle={tw`gap-lg`}>
        <ArticleLinks />
        <SectionBlock title={strings.settings}>
          <LanguageSetting />
        </SectionBlock>
        <CalendarSettings />
        <SectionBlock title={strings.programme}>
          <RefreshCard />
        </SectionBlock>
      </PageScroll>
    </Page>
  );
}
