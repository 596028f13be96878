import { infoLinkUrl } from '@foyer/core/text/infoLinks';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type GestureResponderEvent } from 'react-native';

import { colors } from '@/constants/theme';
import { useLinks } from '@/hooks/useLinks';

/** A link within running text. One that is not safe to open is plain text. */
export function MarkdownLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const links = useLinks();
  const url = infoLinkUrl(href);
  if (!url) return <Text>{children}</Text>;

  const open = (event?: GestureResponderEvent): void => {
    event?.preventDefault();
    links.openOutside(url);
  };
  // In a browser `href` makes it a real link, which the keyboard can follow.
  return (
    <Text role="link" {...{ href: url }} onPress={open} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { color: colors.redText, textDecorationLine: 'underline' },
});
