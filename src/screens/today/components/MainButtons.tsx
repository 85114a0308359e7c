import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Row, useOpenSheet } from '../../../components/ui';
import { useToday } from '../../../hooks/useStores';
import { LogSheet } from '../../log/LogSheet';
import { usePeriodButton } from '../../periods/usePeriodButton';

export function MainButtons() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const period = usePeriodButton();
  const today = useToday();
  return (
    <Row wrap>
      <View style={styles.wide}>
        <Button
          kind="period"
          glyph={period.isOpen ? DropletOff : Droplet}
          label={t(period.isOpen ? 'today.periodEnded' : 'today.periodStarted')}
          onPress={period.press}
        />
      </View>
      <View style={styles.narrow}>
        <Button
          kind="outline"
          glyph={Plus}
          label={t('today.log')}
          onPress={() => openSheet(<LogSheet date={today} />)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 2, maxWidth: '100%' },
  narrow: { flexGrow: 1 },
});
