import { sum, type ImportPlace, type Skipped } from '@tidewren/core';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow, Section } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';

const EXAMPLES_SHOWN = 8;

/** A row for each reason, with what it applies to and where that is in the file. */
export function SkippedList({ skipped }: { skipped: Skipped[] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'importing' });
  const dates = useDates();

  /** A path into JSON would tell the user nothing, so it has no words. */
  function spellPlace(place: ImportPlace) {
    if ('row' in place) {
      return t('atRow', { row: place.row });
    }
    return 'day' in place ? dates.short(place.day) : '';
  }

  function spellItem({ value, where, count }: Skipped) {
    const place = count > 1 ? t('times', { count }) : spellPlace(where);
    return value && place ? `${value} (${place})` : value || place;
  }

  return (
    <Section title={t('skipped')}>
      <ListCard>
        {uniq(skipped.map(item => item.reason)).map(reason => {
          const items = skipped.filter(item => item.reason === reason);
          const examples = items.slice(0, EXAMPLES_SHOWN).map(spellItem).filter(Boolean).join(', ');
          const more = items.length - EXAMPLES_SHOWN;
          return (
            <ListRow
              key={reason}
              label={t(`skipReasons.${reason}`)}
              hint={more > 0 ? t('andMore', { examples, count: more }) : examples}
            >
              <Badge tone="warning" label={String(sum(items.map(item => item.count)))} />
            </ListRow>
          );
        })}
      </ListCard>
    </Section>
  );
}
