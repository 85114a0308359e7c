import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Icon, OptionTiles, Section } from '../../../components/ui';
import { useStores } from '../../../hooks/useStores';

const THEMES = [
  { value: 'system', glyph: Smartphone },
  { value: 'light', glyph: Sun },
  { value: 'dark', glyph: Moon },
] as const;

export function AppearanceSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.appearance' });
  const { preferences } = useStores();
  const chosen = useStore(preferences, ({ appearance }) => appearance);
  return (
    <Section title={t('title')}>
      <OptionTiles
        label={t('title')}
        chosen={chosen}
        onChoose={appearance => preferences.setState({ appearance })}
        options={THEMES.map(({ value, glyph }) => ({
          value,
          label: t(value),
          picture: <Icon glyph={glyph} size={24} color={value === chosen ? 'brand' : 'muted'} />,
        }))}
      />
    </Section>
  );
}
