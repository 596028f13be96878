import { webUrl } from './links';

// A subject is the only header: any other could add a hidden recipient or an attachment.
const MAIL = /^mailto:([^\s@?&,;/]+@[^\s@?&,;/]+)(?:\?(.*))?$/i;
// Without * and #, which phones run as service codes.
const PHONE = /^tel:(\+?[\d().\-/]*\d)$/i;

/** Where a link on an info page may lead: the web, a mail address or a phone number. */
export function infoLinkUrl(href: string): string | undefined {
  const [, address, query = ''] = MAIL.exec(href) ?? [];
  if (address) {
    const subject = query.split('&').find(header => /^subject=/i.test(header));
    return `mailto:${address}${subject ? `?${subject}` : ''}`;
  }
  const number = PHONE.exec(href.replace(/%20| /g, ''))?.[1];
  // "+49 (0)30" is dialled without its zero.
  if (number) return `tel:${number.replace(/^(\+\d+)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
  return webUrl(href);
}
