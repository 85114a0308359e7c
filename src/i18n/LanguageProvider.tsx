import { yearOf } from '@tidewren/core';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DatesContext } from '../hooks/useDates';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useStores';
import { createDateFormats } from './dateFormats';
import { i18n } from './index';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { languageTag } = useServices().locale;
  const year = yearOf(useToday());
  const dates = useMemo(() => createDateFormats(languageTag, year), [languageTag, year]);
  return (
    <I18nextProvider i18n={i18n}>
      <DatesContext value={dates}>{children}</DatesContext>
    </I18nextProvider>
  );
}
