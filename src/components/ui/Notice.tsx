import { StyleSheet } from 'react-native';
import type { ToneName } from '../../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  tone?: ToneName;
  title: string;
  message: string;
  /** The first is the main one. */
  actions?: Action[];
}

/** A card that stays until the user has dealt with it. */
export function Notice({ glyph, tone, title, message, actions = [] }: Props) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile glyph={glyph} tone={tone} />
        <Stack fill>
          <Text weight="bold" role="heading">
            {title}
          </Text>
          <Text variant="label" color="muted">
            {message}
          </Text>
        </Stack>
      </Row>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action, index) => (
            <Stack key={action.label} style={styles.action}>
              <Button compact kind={index === 0 ? 'primary' : 'outline'} {...action} />
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
