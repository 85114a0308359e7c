import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { Button, Card, Statement } from '../../../components/ui';
import { useAddPeriod } from '../../periods/useAddPeriod';

export function NoPeriods() {
  const { t } = useTranslation();
  const addPeriod = useAddPeriod();
  return (
    <Card>
      <Statement
        glyph={ClipboardList}
        title={t('summary.empty.title')}
        message={t('summary.empty.message')}
      >
        <Button compact kind="outline" label={t('periods.add')} onPress={addPeriod} />
      </Statement>
    </Card>
  );
}
