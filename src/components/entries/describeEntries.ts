import { splitMethods, type LogEntries } from '@tidewren/core';
import type { TFunction } from 'i18next';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plane from 'lucide-react-native/icons/plane';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Glyph } from '../ui';
import { SYMPTOM_GLYPHS } from './symptomGlyphs';

/** A log's stress, 0 to 3, is its place in this list. */
export const STRESS_LEVELS = ['none', 'low', 'some', 'high'] as const;

export interface EntryDescription {
  label: string;
  glyph: Glyph;
}

/** A label and a glyph for each thing in a log. */
export function describeEntries(entries: Partial<LogEntries>, t: TFunction): EntryDescription[] {
  const {
    flow,
    symptomIds = [],
    contraception,
    exercise = [],
    meals = [],
    travel,
    stress,
    note,
  } = entries;
  const stressLevel = STRESS_LEVELS[stress ?? -1];
  return [
    ...(flow ? [{ label: t(`catalog.flowEntries.${flow}`), glyph: Droplet }] : []),
    ...symptomIds.map(id => ({ label: t(`catalog.symptoms.${id}`), glyph: SYMPTOM_GLYPHS[id] })),
    ...splitMethods(contraception).map(label => ({ label, glyph: ShieldCheck })),
    ...exercise.map(({ type, minutes }) => ({
      label: minutes > 0 ? t('catalog.exerciseEntry', { type, minutes }) : type,
      glyph: Footprints,
    })),
    ...meals.map(label => ({ label, glyph: Utensils })),
    ...(travel ? [{ label: t('catalog.travel'), glyph: Plane }] : []),
    ...(stressLevel ? [{ label: t(`catalog.stressEntries.${stressLevel}`), glyph: Gauge }] : []),
    ...(note ? [{ label: t('catalog.note'), glyph: NotebookPen }] : []),
  ];
}
