import { allSamples } from '../../health/samples';
import { healthState } from '../../health/state';
import { buildExport, type Account } from '../../store';

/** The export file's JSON, with this phone's Health data in it. */
export function exportText(account: Account): string {
  const { settings } = healthState(account).getState();
  const health = { settings, samples: allSamples(account) };
  return JSON.stringify(buildExport(account.records.getState(), health));
}
