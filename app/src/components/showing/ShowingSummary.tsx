import {
  showingPlace,
  showingTitle,
  type Phase,
  type Showing,
} from '@foyer/core/programme/showing';
import { formatDate, formatTimeSpan } from '@foyer/core/time/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/theme';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useShowingName } from '@/hooks/useShowingName';
import { showingStrings } from '@/i18n/showing';
import { joinKnown } from '@/utils/joinKnown';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { VenueSheet } from '../venue/VenueSheet';
import { DateTile } from './DateTile';

interface Props {
  showing: Showing;
  phase: Phase;
  isOwnPage: boolean;
}

/** When, where and in what state. In a list it opens the showing's page; on that page, the venue. */
export function ShowingSummary({ showing, phase, isOwnPage }: Props): ReactNode {
  const language = useLanguage();
  const strings = useStrings(showingStrings);
  const name = useShowingName(showing);
  const openPage = useOpenPage();
  const [isVenueOpen, setIsVenueOpen] = useState(false);

  const isCancelled = showing.status === 'cancelled';
  const isDimmed = isCancelled || phase === 'over';
  const struck = isCancelled && styles.struck;
  const times = formatTimeSpan(showing);
  const place = showingPlace(showing);
  const badges = badgesOf(showing, phase, strings, isOwnPage);
  const spokenBadges = badges.map(badge => badge.label);
  const label = isOwnPage
    ? joinKnown(
        [
          formatDate(showing.wallStart, language, 'long'),
          times,
          ...spokenBadges,
          strings.venueDetails(place),
        ],
        ', ',
      )
    : joinKnown([name, ...spokenBadges], ', ');

  const open = (): void => {
    if (isOwnPage) setIsVenueOpen(true);
    else if (showing.kind === 'event') openPage('Event', { id: showing.id });
    else openPage('Film', { id: showing.film.id });
  };

  return (
    <>
      <Touchable aria-label={label} onPress={open} style={styles.summary}>
        <DateTile wall={showing.wallStart} isDimmed={isDimmed} />
        <View style={styles.lines}>
          <AppText
            variant={isOwnPage ? 'subheading' : 'bodyStrong'}
            color={isDimmed ? 'secondary' : 'text'}
            style={struck}
          >
            {isOwnPage ? times : showingTitle(showing, language)}
          </AppText>
          {!isOwnPage && (
            <AppText variant="smallStrong" color={isDimmed ? 'secondary' : 'text'} style={struck}>
              {times}
            </AppText>
          )}
          <AppText
            variant="small"
            color={isOwnPage && !isDimmed ? 'text' : 'secondary'}
            style={struck}
          >
            {place.replace(/ (?=\S{1,2}$)/, '\u00a0')}
            {isOwnPage && (
              <>
                {'\u00a0'}
                <Icon name="chevron-forward" size={12} color="secondary" />
              </>
            )}
          </AppText>
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      {isVenueOpen && <VenueSheet venue={showing.venue} onClose={() => setIsVenueOpen(false)} />}
    </>
  );
}

interface StateBadge {
  label: string;
  tone: 'red' | 'grey' | 'white';
}

function badgesOf(
  showing: Showing,
  phase: Phase,
  strings: typeof showingStrings.en,
  isOwnPage: boolean,
): StateBadge[] {
  const badges: StateBadge[] = [];
  if (showing.status === 'cancelled') badges.push({ label: strings.status.cancelled, tone: 'red' });
  else if (phase !== 'upcoming')
    badges.push({ label: strings.phase[phase], tone: phase === 'running' ? 'red' : 'grey' });
  if (showing.status === 'soldOut') badges.push({ label: strings.status.soldOut, tone: 'grey' });
  if (showing.isPress) badges.push({ label: strings.press, tone: 'white' });
  if (showing.kind === 'event' && !isOwnPage)
    badges.push({ label: strings.eventType[showing.event.type], tone: 'grey' });
  return badges;
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', gap: space.md - space.xs, minHeight: TOUCH_TARGET },
  lines: { flex: 1, gap: 2, justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
