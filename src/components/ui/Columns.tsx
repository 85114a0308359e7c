import { Children, type ReactNode } from 'react';
import { useLargeText } from '../../hooks/useLargeText';
import { Row, Stack } from './Stack';

/** Children in equal columns, or one below the other when the text is large. */
export function Columns({ children }: { children: ReactNode }) {
  if (useLargeText()) {
    return <Stack gap="sm">{children}</Stack>;
  }
  return (
    <Row align="stretch">
      {Children.map(children, child => child && <Stack fill>{child}</Stack>)}
    </Row>
  );
}
