import type { LocalText } from '@foyer/core/language';
import { excerptOf, paragraphsOf } from '@foyer/core/text/paragraphs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { filmStrings } from '@/i18n/film';
import { spokenIn } from '@/services/document';
import { tw } from '@/utils/tw';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconLine } from './IconLine';

/** A synopsis or description: folded when long, and marked when it is in the other language. */
export function Prose({ content }: { content: LocalText | undefined }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(filmStrings);
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (!content) return null;

  const excerpt = excerptOf(content.text);
  return (
    <View style={tw`gap-sm`}>
      {content.language !== language && (
        <IconLine icon="language-outline" text={strings.onlyInOtherLanguage} />
      )}
      <View style={tw`gap-md`}>
        {paragraphsOf(isUnfolded ? content.text : (excerpt ?? content.text)).map(
          (paragraph, place) => (
            <AppText key={place} selectable {...spokenIn(content.language)}>
              {paragraph}
            </AppText>
          ),
        )}
      </View>
      {excerpt !== undefined && (
        <Button
          kind="text"
          icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          label={isUnfolded ? strings.less : strings.more}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={tw`self-start -my-sm`}
        />
      )}
    </View>
  );
}
