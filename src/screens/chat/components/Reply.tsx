import { findArticle, type Article } from '@tidewren/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArticleSheet } from '../../../components/ArticleSheet';
import { Icon, Row, Text, Touchable, useOpenSheet } from '../../../components/ui';
import { SPACE } from '../../../theme';
import { Bubble } from './Bubble';
import { ReadAloudButton } from './ReadAloudButton';
import { ReplyText } from './ReplyText';

interface Props {
  /** Markdown. */
  text: string;
  articleId?: string;
  heading?: ReactNode;
}

export function Reply({ text, articleId, heading }: Props) {
  const article = articleId ? findArticle(articleId) : undefined;
  return (
    <Bubble from="assistant">
      {heading}
      <ReplyText>{text}</ReplyText>
      <Row style={styles.footer}>
        {article && <ArticleLink article={article} />}
        <ReadAloudButton text={text} />
      </Row>
    </Bubble>
  );
}

function ArticleLink({ article }: { article: Article }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Touchable
      label={t('chat.article.open', { title: article.title })}
      onPress={() => openSheet(<ArticleSheet article={article} />)}
      style={styles.article}
    >
      <Row>
        <Icon glyph={BookOpen} size={16} color="brand" />
        <Text variant="caption" weight="semibold" color="brand">
          {article.title}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The controls' touch areas take the place of the bubble's padding.
  footer: { justifyContent: 'flex-end', marginRight: -SPACE.md, marginBottom: -SPACE.md },
  article: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm },
});
