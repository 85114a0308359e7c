import type { z } from 'zod';
import { EXPORT_VERSION, type ExportFile } from '../account/exportFile';
import { chatMessageSchema } from '../records/chatMessage';
import { dailyLogSchema } from '../records/dailyLog';
import { healthSampleSchema } from '../records/healthSample';
import { periodSchema } from '../records/period';
import { cycleSettingsSchema } from '../records/profile';
import type { FoundHistory, ReadOptions } from './foundHistory';
import { HistoryBuilder } from './historyBuilder';
import { ImportError } from './importError';
import { recordsIn, skipOtherFields, type JsonObject } from './json';

const FIELDS: (keyof ExportFile)[] = [
  'schemaVersion',
  'profiles',
  'periods',
  'logs',
  'messages',
  'healthSamples',
];

export const isOwnExport = (json: JsonObject): boolean =>
  Number(json.schemaVersion) > EXPORT_VERSION ||
  (Number(json.schemaVersion) === EXPORT_VERSION && ('periods' in json || 'logs' in json));

export function readOwnExport(json: JsonObject, options: ReadOptions): FoundHistory {
  if (Number(json.schemaVersion) > EXPORT_VERSION) {
    throw new ImportError('newerVersion');
  }
  const history = new HistoryBuilder(options, []);

  /** Each record is checked alone, so a damaged one does not cost the rest. */
  const validRecords = <Valid>(list: keyof ExportFile, schema: z.ZodType<Valid>) =>
    recordsIn(json[list], list, history.skipped).flatMap(({ fields, where }) => {
      const result = schema.safeParse(fields);
      if (result.success) {
        return [{ record: result.data, where }];
      }
      const fieldAtFault = result.error.issues[0]?.path[0];
      history.skipped.add('invalidRecord', where, `${list}.${String(fieldAtFault)}`);
      return [];
    });

  for (const { record, where } of validRecords('periods', periodSchema)) {
    history.addPeriod(record, where);
  }
  for (const { record, where } of validRecords('logs', dailyLogSchema)) {
    history.addLog(record, where);
  }
  const messages = validRecords('messages', chatMessageSchema);
  const healthSamples = validRecords('healthSamples', healthSampleSchema);
  const [profile] = validRecords('profiles', cycleSettingsSchema);
  skipOtherFields({ fields: json, where: { path: '' } }, FIELDS, history.skipped);

  return {
    ...history.build('tidewren'),
    messages: messages.map(({ record }) => record),
    healthSamples: healthSamples.map(({ record }) => record),
    settings: profile?.record ?? null,
  };
}
