import type { Showing } from '@foyer/core/programme/showing';
import { webUrl } from '@foyer/core/text/links';
import type { ReactNode } from 'react';

import { useStrings } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { useShowingName } from '@/hooks/useShowingName';
import { showingStrings } from '@/i18n/showing';
import { tw } from '@/utils/tw';

import { AppText } from '../AppText';
import { Button } from '../Button';

/** The way to the ticket shop, or the reason why there is none. */
export function TicketButton({ showing }: { showing: Showing }): ReactNode {
  const strings = useStrings(showingStrings);
  const name = useShowingName(showing);
  const links = useLinks();
  const url = webUrl(showing.ticketUrl);

  if (url) {
    return (
      <Button
        icon="ticket-outline"
        label={strings.tickets}
        aria-label={`${strings.tickets}: ${name}`}
        onPress={() => links.openInApp(url)}
        style={tw`grow`}
      />
    );
  }
  if (showing.status === 'soldOut' && !showing.isPress) return null;
  return (
    <AppText variant="caption" color="secondary" style={tw`grow shrink basis-[100px] text-center`}>
      {showing.isPress ? strings.accreditationRequired : strings.noTicketLink}
    </AppText>
  );
}
