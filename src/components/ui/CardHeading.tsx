import { Row } from './Stack';
import { Text } from './Text';

/** The title of a chart or table, and a few words on its numbers. */
export function CardHeading({ title, aside }: { title: string; aside?: string }) {
  return (
    <Row spread wrap gap="xs">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {aside ? (
        <Text variant="caption" color="muted">
          {aside}
        </Text>
      ) : null}
    </Row>
  );
}
