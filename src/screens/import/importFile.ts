import { ImportError, LIMITS, planImport, readHistory, type ReadOptions } from '@tidewren/core';
import { dequal } from 'dequal';
import { differenceBy } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import { allSamples, restoreSamples } from '../../health/samples';
import type { PickedFile } from '../../services/files';
import { logOn, type Account } from '../../store';

/** What importing the file would do. Saves nothing. */
export async function previewImport(account: Account, file: PickedFile, options: ReadOptions) {
  if (file.size > LIMITS.importBytes) {
    throw new ImportError('tooLarge');
  }
  const found = readHistory(await file.readText(), options);
  const records = account.records.getState();
  const plan = planImport(
    found,
    {
      periods: records.periods,
      logOn: day => logOn(records, day),
      messages: records.messages,
    },
    options,
  );
  const samples = differenceBy(found.healthSamples, allSamples(account), sample => sample.id);
  const changesSettings = !dequal(records.profile, { ...records.profile, ...found.settings });
  return {
    ...plan,
    fileName: file.name,
    format: found.format,
    samples,
    settings: changesSettings ? found.settings : null,
    alreadyThere: { ...plan.alreadyThere, samples: found.healthSamples.length - samples.length },
  };
}

export type ImportPreview = Awaited<ReturnType<typeof previewImport>>;

export async function saveImport(
  account: Account,
  preview: ImportPreview,
  now: Date,
  onProgress: (share: number) => void,
) {
  const updatedAt = now.toISOString();
  const periods = preview.periods.map(period => ({ id: uuid(), ...period }));
  const logs = preview.logs.map(log => ({ id: uuid(), updatedAt, ...log }));
  const messages = preview.messages.map(message => ({ ...message, id: uuid() }));
  await account.importRecords({ periods, logs, messages }, onProgress);
  restoreSamples(account, preview.samples);
  if (preview.settings) {
    account.changeSettings(preview.settings);
  }
}
