import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A label and equal cells, side by side. When the text is large, the label goes above. */
export function TableRow({ label, children }: { label?: ReactNode; children: ReactNode }) {
  const cells = Children.map(children, cell => <Stack fill>{cell}</Stack>);
  if (useLargeText()) {
    return (
      <Stack gap="xs">
        {label}
        <View style={styles.cells}>{cells}</View>
      </Stack>
    );
  }
  return (
    <Row gap="xs">
      <Stack fill>{label}</Stack>
      <View style={[styles.cells, styles.besideLabel]}>{cells}</View>
    </Row>
  );
}

/** The names of the columns, above a table's rows. */
export function TableHead({ label, columns }: { label?: string; columns: string[] }) {
  const look = { variant: 'gridLabel', color: 'muted' } as const;
  return (
    <TableRow label={label ? <Text {...look}>{label}</Text> : null}>
      {columns.map(column => (
        <Text key={column} {...look} centered>
          {column}
        </Text>
      ))}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row' },
  besideLabel: { width: '70%' },
});
