import type { FoundHistory, ReadOptions } from './foundHistory';
import { HistoryBuilder, type DatedPlace } from './historyBuilder';
import { isObject, listOf, recordsIn, skipOtherFields, textOf, textsIn } from './json';
import type { JsonObject } from './json';

export const isClueMeasurements = (json: unknown): boolean =>
  Array.isArray(json) &&
  json.some(item => isObject(item) && 'type' in item && 'date' in item && 'value' in item);

export const isClueBackup = (json: JsonObject): boolean =>
  listOf(json.data).some(item => isObject(item) && 'day' in item);

/** Empty for a measurement that is a number, such as a temperature. */
function wordOf(value: unknown): string {
  if (isObject(value)) {
    return textOf(value.option ?? value.text);
  }
  return typeof value === 'string' ? value.trim() : '';
}

function addMeasurement(history: HistoryBuilder, place: DatedPlace, type: string, value: unknown) {
  for (const word of listOf(value).map(wordOf)) {
    if (word === '') {
      history.skipped.add('unknownField', place.where, type);
    } else if (type === 'period') {
      history.addFlow(place, word);
    } else if (type === 'spotting') {
      history.addEntries(place, { flow: 'spotting' });
    } else if (type === 'notes' || type === 'tags') {
      history.addNote(place, word);
    } else {
      history.addNamed(place, type, word);
    }
  }
}

/** `measurements.json`: a list of `{type, date, value}`, several a day. */
export function readClueMeasurements(json: unknown, options: ReadOptions): FoundHistory {
  const history = new HistoryBuilder(options, textsIn(json, ['date']));
  for (const { fields, where } of recordsIn(json, '', history.skipped)) {
    const place = history.locate(textOf(fields.date), where);
    if (place) {
      addMeasurement(history, place, textOf(fields.type).toLowerCase(), fields.value);
    }
  }
  return history.build('clue');
}

/** The older `.cluedata`: one record a day, with a field for each type. */
export function readClueBackup(json: JsonObject, options: ReadOptions): FoundHistory {
  const history = new HistoryBuilder(options, textsIn(json.data, ['day']));
  for (const { fields, where } of recordsIn(json.data, 'data', history.skipped)) {
    const { day, ...measurements } = fields;
    const place = history.locate(textOf(day), where);
    if (place) {
      for (const [type, value] of Object.entries(measurements)) {
        addMeasurement(history, place, type.toLowerCase(), value);
      }
    }
  }
  skipOtherFields({ fields: json, where: { path: '' } }, ['data'], history.skipped);
  return history.build('clue');
}
