import { localText } from '@foyer/core/language';
import { showingKey, showingTitle, type EventShowing } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CalendarBar } from '@/components/calendar/CalendarBar';
import { MissingPage } from '@/components/MissingPage';
import { Page, PageScroll } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { Prose } from '@/components/Prose';
import { SectionBlock } from '@/components/SectionBlock';
import { ShowingRow } from '@/components/showing/ShowingRow';
import { ZoneNote } from '@/components/showing/ZoneNote';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useProgramme } from '@/hooks/useProgramme';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { eventStrings } from '@/i18n/event';
import { showingStrings } from '@/i18n/showing';
import type { PageProps } from '@/router/routes';
import { tw } from '@/utils/tw';

export function EventPage({ route }: PageProps<'Event'>): ReactNode {
  return (
    <ProgrammeGate isWholePage>
      <EventById id={route.params.id} />
    </ProgrammeGate>
  );
}

function EventById({ id }: { id: string }): ReactNode {
  const showing = useProgramme().showingByKey.get(showingKey('event', id));
  return showing?.kind === 'event' ? <EventDetail showing={showing} /> : <MissingPage />;
}

function EventDetail({ showing }: { showing: EventShowing }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(eventStrings);
  const { eventType } = useStrings(showingStrings);
  const refreshControl = useRefreshControl();
  const { type, descriptionDe, descriptionEn } = showing.event;
  const title = showingTitle(showing, language);
  // The title stands in the body, where a long one has room.
  usePageTitle(title);

  return (
    <Page title="" hasBack>
      <PageScroll refreshControl={refreshControl} contentContainerStyle={tw`gap-lg`}>
        <View style={tw`gap-sm`}>
          <Badge label={eventType[type]} tone="red" />
          <AppText variant="title" level={1} selectable>
            {title}
          </AppText>
        </View>
        <Prose content={localText(language, descriptionDe, descriptionEn)} />
        <SectionBlock title={strings.whenAndWhere}>
          <ZoneNote showings={[showing]} />
          <ShowingRow showing={showing} placement="ownPage" />
        </SectionBlock>
      </PageScroll>
      <CalendarBar showings={[showing]} />
    </Page>
  );
}
