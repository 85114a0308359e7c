import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function ErrorText({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Row role="alert">
      <Icon glyph={CircleAlert} size={16} color="danger" />
      <Text variant="label" color="danger">
        {children}
      </Text>
    </Row>
  );
}
