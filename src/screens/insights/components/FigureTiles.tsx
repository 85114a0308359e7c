import { cycleFigures } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { StatStrip } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';
import { describeFigures } from '../describeFigures';

/** The averages are the estimate's. The spread is of the real lengths, as advice needs it to be. */
export function FigureTiles() {
  const { t } = useTranslation();
  const { cycles, cyclesInUse } = useOverview();
  const inUse = cycleFigures(cyclesInUse);
  const real = cycleFigures(cycles);
  if (!inUse || !real) {
    return null;
  }
  return <StatStrip stats={describeFigures({ ...inUse, spread: real.spread }, t)} />;
}
