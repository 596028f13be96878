import { showingPlace, showingTitle, type Showing } from '@foyer/core/programme/showing';
import { formatDate, formatTime } from '@foyer/core/time/format';

import { useLanguage } from './useLanguage';

/** Names a showing for the label of a button: title, date, time and place. */
export function useShowingName(showing: Showing): string {
  const language = useLanguage();
  const when = `${formatDate(showing.wallStart, language, 'long')}, ${formatTime(showing.wallStart)}`;
  return `${showingTitle(showing, language)}, ${when}, ${showingPlace(showing)}`;
}
