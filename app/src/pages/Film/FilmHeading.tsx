import type { Film } from '@foyer/core/feed/schema';
import { differingOriginalTitle, filmTitle } from '@foyer/core/programme/titles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { filmStrings } from '@/i18n/film';
import { spokenIn } from '@/services/document';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

export function FilmHeading({ film }: { film: Film }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(filmStrings);
  const original = differingOriginalTitle(film, language);
  const summary = joinKnown([film.year, film.runtimeMin && strings.minutes(film.runtimeMin)]);

  return (
    <View style={tw`gap-xs px-md pb-sm`}>
      <AppText variant="title" level={1} selectable>
        {filmTitle(film, language)}
      </AppText>
      {original !== undefined && (
        <AppText color="secondary" selectable {...spokenIn(film.originalLanguage)}>
          {original}
        </AppText>
      )}
      {summary !== '' && (
        <AppText variant="small" color="secondary">
          {summary}
        </AppText>
      )}
    </View>
  );
}
