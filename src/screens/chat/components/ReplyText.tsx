import { ARTICLES } from '@tidewren/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { Row, Stack, Text } from '../../../components/ui';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { replyParser } from '../markdown';

const SOURCE_URLS = new Set(ARTICLES.map(article => article.source.url));

export function ReplyText({ children }: { children: string }) {
  return (
    <Markdown markdownit={replyParser} rules={RULES}>
      {children}
    </Markdown>
  );
}

function SourceLink({ url, children }: { url: string; children: ReactNode }) {
  const openLink = useOpenLink();
  return (
    <Text role="link" color="brand" style={styles.link} onPress={() => openLink(url)}>
      {children}
    </Text>
  );
}

function ListItem({
  item,
  list,
  children,
}: {
  item: ASTNode;
  list?: ASTNode;
  children: ReactNode;
}) {
  const isNumbered = list?.type === 'ordered_list';
  return (
    <Row align="flex-start">
      <Text aria-hidden={!isNumbered} weight="bold" color="brand" style={styles.marker}>
        {isNumbered ? `${(list.attributes.start ?? 1) + item.index}.` : '•'}
      </Text>
      <Stack gap="xs" style={styles.item}>
        {children}
      </Stack>
    </Row>
  );
}

const stacked = (gap: 'xs' | 'md') => (node: ASTNode, children: ReactNode) => (
  <Stack key={node.key} gap={gap}>
    {children}
  </Stack>
);

/** Words go through the kit's `Text`, so that they follow the theme and the text size. */
const RULES: RenderRules = {
  body: stacked('md'),
  paragraph: stacked('xs'),
  bullet_list: stacked('xs'),
  ordered_list: stacked('xs'),
  list_item: (node, children, [list]) => (
    <ListItem key={node.key} item={node} list={list}>
      {children}
    </ListItem>
  ),
  textgroup: (node, children) => <Text key={node.key}>{children}</Text>,
  text: node => node.content,
  strong: (node, children) => (
    <Text key={node.key} weight="bold">
      {children}
    </Text>
  ),
  // The app's typeface has no italic.
  em: (node, children) => (
    <Text key={node.key} color="muted">
      {children}
    </Text>
  ),
  link: (node, children) =>
    SOURCE_URLS.has(node.attributes.href) ? (
      <SourceLink key={node.key} url={node.attributes.href}>
        {children}
      </SourceLink>
    ) : (
      children
    ),
  blocklink: stacked('xs'),
  image: () => null,
};

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  marker: { flexShrink: 0 },
  item: { flexShrink: 1 },
});
