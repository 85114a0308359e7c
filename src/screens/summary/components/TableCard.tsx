import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardHeading, Stack, TableHead, TableRow, Text } from '../../../components/ui';
import { SPACE, themedStyles } from '../../../theme';
import type { Cell, Table } from '../summaryText';

/** `children` go between the heading and the rows. */
export function TableCard({ table, children }: { table: Table; children?: ReactNode }) {
  const hasRows = table.rows.length > 0;
  return (
    <Card>
      <CardHeading title={table.title} aside={hasRows ? table.unit : undefined} />
      {children}
      {hasRows && <Rows {...table} />}
      {table.footnotes.map(footnote => (
        <Text key={footnote} variant="caption" color="muted">
          {footnote}
        </Text>
      ))}
    </Card>
  );
}

/** A phone's screen reader knows no tables, so each row is read with its columns' names. */
function Rows({ labelColumn, columns, rows }: Table) {
  const styles = useStyles();
  const speak = ({ value, detail }: Cell, index: number) =>
    compact([columns[index], value, detail]).join(', ');
  return (
    <Stack gap="sm">
      <View aria-hidden>
        <TableHead label={labelColumn} columns={columns} />
      </View>
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, ...cells.map(speak)].join('. ')}
          style={styles.row}
        >
          <TableRow label={<Text variant="label">{label}</Text>}>
            {cells.map((cell, index) => (
              <CellText key={columns[index]} {...cell} />
            ))}
          </TableRow>
        </View>
      ))}
    </Stack>
  );
}

function CellText({ value, detail, isBold }: Cell) {
  return (
    <>
      <Text variant="gridCell" weight={isBold ? 'bold' : 'regular'} centered>
        {value}
      </Text>
      {detail ? (
        <Text variant="gridLabel" color="muted" centered>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.border },
}));
