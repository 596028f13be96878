import type { Showing } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';

import { useFavourite } from '@/hooks/useFavourite';
import { useStrings } from '@/hooks/useLanguage';
import { useShowingName } from '@/hooks/useShowingName';
import { showingStrings } from '@/i18n/showing';
import { toggleState } from '@/utils/toggleState';

import { IconButton } from '../IconButton';

export function StarButton({ showing }: { showing: Showing }): ReactNode {
  const strings = useStrings(showingStrings);
  const { isStarred, toggle } = useFavourite(showing);
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'redText' : 'secondary'}
      label={strings.favourite(useShowingName(showing))}
      onPress={toggle}
      {...toggleState(isStarred)}
    />
  );
}
