import { MarkdownIt, stringToTokens, tokensToAST } from 'react-native-markdown-display';
import type { ASTNode } from 'react-native-markdown-display';

/** Knows only what a reply needs. Images are read so that they can be left out whole. */
export const replyParser = MarkdownIt('zero').enable([
  'emphasis',
  'escape',
  'heading',
  'image',
  'link',
  'list',
]);

function textOf({ type, content, children }: ASTNode): string {
  if (type === 'text') {
    return content;
  }
  const inner = type === 'image' ? '' : children.map(textOf).join('');
  return type === 'inline' ? `${inner}\n` : inner;
}

/** A reply as it is spoken, with a line for each paragraph or list item. */
export const plainText = (markdown: string): string =>
  tokensToAST(stringToTokens(markdown, replyParser)).map(textOf).join('').trim();
