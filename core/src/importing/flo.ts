import type { FoundHistory, ReadOptions } from './foundHistory';
import { HistoryBuilder } from './historyBuilder';
import { isObject, recordsIn, skipOtherFields, textOf, textsIn } from './json';
import type { JsonObject, JsonRecord } from './json';

const SECTIONS = ['operationalData', 'pointEventsManualData'];
const CYCLE_FIELDS = ['period_start_date', 'period_end_date', 'pregnant'];
const DATE_FIELDS = ['period_start_date', 'period_end_date', 'local_date', 'date'];
const BOOKKEEPING_FIELDS = ['id', 'user_id', 'created_at', 'updated_at', 'deleted'];

export const isFlo = (json: JsonObject): boolean => SECTIONS.some(name => isObject(json[name]));

function addCycle(history: HistoryBuilder, cycle: JsonRecord) {
  const { fields, where } = cycle;
  const start = history.locate(textOf(fields.period_start_date), where);
  if (!start) {
    return;
  }
  const end = textOf(fields.period_end_date);
  history.addPeriodIfPlausible(
    {
      startDate: start.day,
      endDate: end ? history.readDay(end, where) : null,
      source: 'manual',
      ...(fields.pregnant === true && { cycleLeftOut: true }),
    },
    where,
  );
  skipOtherFields(cycle, [...CYCLE_FIELDS, ...BOOKKEEPING_FIELDS], history.skipped);
}

/** `local_date` is the day on the user's own calendar; `date` can be a day off. */
const locate = (history: HistoryBuilder, { fields, where }: JsonRecord) =>
  history.locate(textOf(fields.local_date) || textOf(fields.date), where);

function addEvent(history: HistoryBuilder, event: JsonRecord) {
  const place = locate(history, event);
  if (place) {
    history.addNamed(place, textOf(event.fields.category), textOf(event.fields.subcategory));
  }
}

function addNote(history: HistoryBuilder, note: JsonRecord) {
  const text = textOf(note.fields.text);
  const place = locate(history, note);
  if (place && text) {
    history.addNote(place, text);
  }
}

const LIST_READERS = { cycles: addCycle, point_events_manual_v2: addEvent, notes: addNote };

function addSection(history: HistoryBuilder, section: JsonObject, path: string) {
  for (const [name, addRecord] of Object.entries(LIST_READERS)) {
    const listPath = path ? `${path}.${name}` : name;
    for (const record of recordsIn(section[name], listPath, history.skipped)) {
      if (record.fields.deleted === true) {
        history.skipped.add('deleted', record.where, name);
      } else {
        addRecord(history, record);
      }
    }
  }
  const known = [...SECTIONS, ...Object.keys(LIST_READERS)];
  skipOtherFields({ fields: section, where: { path } }, known, history.skipped);
}

/** Flo's exports differ in which section holds a list, so each is looked for in all of them. */
export function readFlo(json: JsonObject, options: ReadOptions): FoundHistory {
  const sections = SECTIONS.flatMap(path => {
    const section = json[path];
    return isObject(section) ? [{ section, path }] : [];
  }).concat({ section: json, path: '' });
  const dates = sections.flatMap(({ section }) =>
    Object.keys(LIST_READERS).flatMap(name => textsIn(section[name], DATE_FIELDS)),
  );

  const history = new HistoryBuilder(options, dates);
  for (const { section, path } of sections) {
    addSection(history, section, path);
  }
  return history.build('flo');
}
