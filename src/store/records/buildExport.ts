import { EXPORT_VERSION } from '@tidewren/core';
import type { ExportFile, HealthSample, HealthSettings } from '@tidewren/core';
import { allLogs, type RecordsState } from './records';

export const buildExport = (
  records: RecordsState,
  health: { settings: HealthSettings; samples: HealthSample[] },
): ExportFile => ({
  schemaVersion: EXPORT_VERSION,
  profiles: [{ ...records.profile, ...health.settings }],
  periods: records.periods,
  logs: allLogs(records),
  messages: records.messages,
  healthSamples: health.samples,
});
