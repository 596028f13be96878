import type { Language } from '@foyer/core/language';
import { conflictsOf, type Conflict } from '@foyer/core/plan/fit';
import { showingTitle, type Showing } from '@foyer/core/programme/showing';
import { formatTimeSpan } from '@foyer/core/time/format';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { showingStrings } from '@/i18n/showing';
import { selectPlan } from '@/store/favourites';

import { IconLine } from '../IconLine';

interface Props {
  showing: Showing;
  /** Also says so when nothing is in the way. */
  confirmsFit?: boolean;
}

const MOST_NAMED = 3;

const areSame = (a: Conflict[], b: Conflict[]): boolean =>
  a.length === b.length && a.every((conflict, place) => shallowEqual(conflict, b[place]));

/** How a showing fits the visitor's plan. Redraws only when that changes. */
export function PlanFit({ showing, confirmsFit = false }: Props): ReactNode {
  const language = useLanguage();
  const strings = useStrings(showingStrings);
  const conflicts = useAppSelector(state => conflictsOf(showing, selectPlan(state)), areSame);
  if (conflicts.length === 0)
    return confirmsFit && <IconLine icon="checkmark-circle-outline" text={strings.fits} />;

  const unnamed = conflicts.slice(MOST_NAMED).filter(({ kind }) => kind === 'overlap').length;
  return (
    <>
      {conflicts.slice(0, MOST_NAMED).map(conflict => (
        <IconLine
          key={conflict.other.key}
          icon={conflict.kind === 'overlap' ? 'warning-outline' : 'walk-outline'}
          color={conflict.kind === 'overlap' ? 'redText' : 'text'}
          text={describe(conflict, language)}
        />
      ))}
      {unnamed > 0 && (
        <IconLine icon="warning-outline" color="redText" text={strings.overlapsMore(unnamed)} />
      )}
    </>
  );
}

function describe(conflict: Conflict, language: Language): string {
  const strings = showingStrings[language];
  const title = showingTitle(conflict.other, language);
  return conflict.kind === 'overlap'
    ? strings.overlaps(title, formatTimeSpan(conflict.other))
    : strings[conflict.kind](title, conflict.gapMinutes, conflict.travelMinutes);
}
