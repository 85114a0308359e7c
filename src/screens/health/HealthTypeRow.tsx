import type { HealthType } from '@tidewren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/ui';
import { useHealth } from '../../health/useHealth';

const GLYPHS = { sleep: MoonStar, steps: Footprints, workouts: Dumbbell, flow: Droplet };

interface Props {
  type: HealthType;
  /** Shown in place of what the type is used for. */
  doubt: 'notAllowed' | 'maybeNotAllowed' | null;
  onTurnOn(): void;
}

export function HealthTypeRow({ type, doubt, onTurnOn }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'health' });
  const { typesOn, actions } = useHealth();
  return (
    <SwitchRow
      glyph={GLYPHS[type]}
      label={t(`types.${type}`)}
      hint={t(doubt ?? `uses.${type}`)}
      value={typesOn.includes(type)}
      onChange={isOn => (isOn ? onTurnOn() : actions?.turnOff(type))}
    />
  );
}
