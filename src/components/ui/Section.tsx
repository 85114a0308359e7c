import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  /** Shown at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props) {
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}
