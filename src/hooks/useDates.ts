import { createContext } from 'react';
import type { DateFormats } from '../i18n/dateFormats';
import { useRequiredContext } from './useRequiredContext';

export const DatesContext = createContext<DateFormats | null>(null);

export const useDates = (): DateFormats => useRequiredContext(DatesContext);
