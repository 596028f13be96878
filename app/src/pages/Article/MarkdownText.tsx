import type { LocalText } from '@foyer/core/language';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewProps } from 'react-native';
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { colors, fonts, radius, space, typography } from '@/constants/theme';
import { spokenIn } from '@/services/document';

import { MarkdownLink } from './MarkdownLink';

// MarkdownLink judges addresses. The parser would leave a refused link's brackets in the text.
const parser = Object.assign(new MarkdownIt({ linkify: true }), { validateLink: () => true });

const isHeading = (node: ASTNode): boolean => node.type.startsWith('heading');

/** Levels count from the page's first heading, whichever the editor began with. */
const heading: RenderFunction = (node, children, parents) => {
  const first = parents.at(-1)?.children.find(isHeading) ?? node;
  return (
    <Text
      key={node.key}
      role="heading"
      aria-level={node.type > first.type ? 3 : 2}
      style={styles.heading}
    >
      {children}
    </Text>
  );
};

const link = (node: ASTNode, children: ReactNode[]): ReactNode => (
  <MarkdownLink key={node.key} href={String(node.attributes.href)}>
    {children}
  </MarkdownLink>
);

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, heading])),
  link,
  blocklink: link,
  // A picture's description stands in for it: fetching it would tell its host who is reading.
  image: node => (
    <Text key={node.key} style={styles.caption}>
      {String(node.attributes.alt ?? '')}
    </Text>
  ),
  textgroup: (node, children) => (
    <Text key={node.key} selectable>
      {children}
    </Text>
  ),
};

export function MarkdownText({ content }: { content: LocalText }): ReactNode {
  return (
    <View {...(spokenIn(content.language) as ViewProps)}>
      <Markdown markdownit={parser} rules={RULES} style={LOOK}>
        {content.text}
      </Markdown>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md, marginBottom: space.xs },
  caption: { ...typography.body, color: colors.secondary },
});

const code = {
  backgroundColor: colors.card,
  borderWidth: 0,
  borderRadius: radius.sm,
  padding: space.sm,
};

// The library hands text styles down itself, so these are plain objects and no style sheet.
const LOOK = {
  body: { ...typography.body, color: colors.text },
  heading1: typography.display,
  heading2: typography.heading,
  heading3: typography.subheading,
  heading4: typography.bodyStrong,
  heading5: typography.bodyStrong,
  heading6: typography.bodyStrong,
  paragraph: { marginTop: space.xs, marginBottom: space.sm },
  strong: { fontFamily: fonts.bold, fontWeight: 'normal' },
  link: { textDecorationLine: 'none' },
  blocklink: { borderBottomWidth: 0 },
  list_item: { marginVertical: space.xs },
  bullet_list_icon: { marginLeft: space.xs },
  ordered_list_icon: { marginLeft: space.xs },
  blockquote: {
    backgroundColor: colors.card,
    borderColor: colors.red,
    marginLeft: 0,
    marginVertical: space.sm,
    paddingHorizontal: space.md,
  },
  hr: { backgroundColor: colors.well, marginVertical: space.md },
  code_inline: { ...code, padding: 0 },
  code_block: code,
  fence: code,
  table: { borderWidth: 0, marginVertical: space.sm },
  tr: { borderColor: colors.well },
  th: typography.bodyStrong,
} as const;
