import { inLanguage, localText } from '@foyer/core/language';
import type { ReactNode } from 'react';

import { IconLine } from '@/components/IconLine';
import { MissingPage } from '@/components/MissingPage';
import { Page, PageScroll } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { filmStrings } from '@/i18n/film';
import type { PageProps } from '@/router/routes';

import { MarkdownText } from './MarkdownText';

/** One of the feed's info pages. */
export function ArticlePage({ route }: PageProps<'Article'>): ReactNode {
  return (
    <ProgrammeGate isWholePage>
      <ArticleById id={route.params.id} />
    </ProgrammeGate>
  );
}

function ArticleById({ id }: { id: string }): ReactNode {
  const language = useLanguage();
  const { onlyInOtherLanguage } = useStrings(filmStrings);
  const page = useProgramme().infoPages.find(candidate => candidate.id === id);
  if (!page) return <MissingPage />;

  const body = localText(language, page.bodyDe, page.bodyEn);
  return (
    <Page title={inLanguage(language, page.titleDe, page.titleEn)} hasBack>
      {/* Focusable, so that a keyboard can scroll a page that has no links. */}
      <PageScroll tabIndex={0}>
        {body && body.language !== language && (
          <IconLine icon="language-outline" text={onlyInOtherLanguage} />
        )}
        {body && <MarkdownText content={body} />}
      </PageScroll>
    </Page>
  );
}
