import { inLanguage, type Language } from '@foyer/core/language';
import { filmTitle } from '@foyer/core/programme/titles';
import { pagePath } from '@foyer/core/text/links';
import type { PublishedProgramme } from '../programme/live';

const DESCRIPTION_LENGTH = 200;

export interface Preview {
  path: string;
  title: string;
  description?: string;
  image?: string;
}

/** What a messenger shows for a shared address, when the programme has what it names. */
export function previewOf(
  { feed, films }: PublishedProgramme,
  path: string,
  language: Language,
): Preview | undefined {
  const [, page, id = ''] = /^\/(film|event|venue)\/(.+?)\/?$/.exec(path) ?? [];
  const film = page === 'film' && films.get(id);
  if (film) {
    const facts = [film.directors.join(', '), film.year].filter(Boolean).join(' · ');
    return {
      path: pagePath(page, id),
      title: filmTitle(film, language),
      description: inLanguage(language, film.synopsisDe, film.synopsisEn) || facts,
      image: film.stillUrl,
    };
  }
  const event = page === 'event' && feed.events.find(candidate => candidate.id === id);
  if (event) {
    return {
      path: pagePath(page, id),
      title: inLanguage(language, event.titleDe, event.titleEn),
      description: inLanguage(language, event.descriptionDe, event.descriptionEn),
    };
  }
  const venue = page === 'venue' && feed.venues.find(candidate => candidate.id === id);
  return venue
    ? { path: pagePath(page, id), title: venue.name, description: venue.addressText }
    : undefined;
}

export function withPreview(
  shell: string,
  preview: Preview,
  site: { url: string; name?: string },
): string {
  const description = shortened(preview.description ?? '');
  const image = preview.image?.startsWith('/') ? site.url + preview.image : preview.image;
  const tags = [
    ['name', 'description', description],
    ['property', 'og:type', 'website'],
    ['property', 'og:site_name', site.name],
    ['property', 'og:title', preview.title],
    ['property', 'og:description', description],
    ['property', 'og:url', site.url + preview.path],
    ['property', 'og:image', image],
    ['name', 'twitter:card', image ? 'summary_large_image' : 'summary'],
  ].flatMap(([key, name, content]) =>
    content ? `<meta ${key}="${name}" content="${escaped(content)}">` : [],
  );
  const title = escaped([preview.title, site.name].filter(Boolean).join(' · '));
  return (
    shell
      .replace(/<meta\s+(?:name|property)="(?:description|og:\w+)"[^>]*>/g, '')
      // A function, so that "$&" in a title is not taken for a pattern.
      .replace(/<title>[^<]*<\/title>/, () => `<title>${title}</title>${tags.join('')}`)
  );
}

function shortened(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, DESCRIPTION_LENGTH).join('');
  return characters.length > DESCRIPTION_LENGTH ? `${start.replace(/ \S{0,30}$/, '')}…` : start;
}

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escaped(text: string): string {
  return text.replace(/[&<>"]/g, sign => ESCAPES[sign] ?? sign);
}
