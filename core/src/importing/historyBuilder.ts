import { VALID_CYCLE_DAYS } from '../cycle/cycles';
import { joinBleedingDays, keepOpen } from '../cycle/periodEdits';
import { lastHeldDay } from '../cycle/periods';
import { compareDays, daysBetween, daysFromTo, earlierDay, type Day } from '../days';
import { LIMITS } from '../limits';
import { FLOWS, hasEntries, isPeriodFlow, NO_ENTRIES } from '../records/dailyLog';
import type { Flow, LogEntries } from '../records/dailyLog';
import { toStorableText } from '../records/fields';
import { addEntries } from '../records/mergeLog';
import { isFromHealth, type PeriodDates } from '../records/period';
import type {
  FoundHistory,
  FoundLog,
  FoundPeriod,
  ImportFormat,
  ReadOptions,
} from './foundHistory';
import { SkipList, type ImportPlace } from './skipped';
import { entriesNamed, flowNamed, isNo } from './vocabulary';
import { readWrittenDay, settleDayOrder, type DayOrder } from './writtenDays';

/** A row or record of the file, and the day that it is about. */
export interface DatedPlace {
  day: Day;
  where: ImportPlace;
}

const REPLACEMENT_CHARACTER = '\uFFFD';

/** A longer range in a spreadsheet is more likely a whole cycle, or a mistyped month. */
const LONGEST_TYPED_RANGE = 21;

const heavierFlow = (flows: (Flow | null | undefined)[]) =>
  FLOWS.filter(flow => flows.includes(flow)).at(-1) ?? null;

/** Gathers what a format's reader finds, under the rules that all formats share. */
export class HistoryBuilder {
  readonly skipped = new SkipList();
  private readonly periods: { period: FoundPeriod; where: ImportPlace }[] = [];
  private readonly periodDays = new Set<Day>();
  private readonly startsWithoutEnd = new Set<Day>();
  private readonly logs = new Map<Day, FoundLog>();
  private readonly today: Day;
  private readonly dayOrder: DayOrder | undefined;

  /** Takes every date in the file first, since any one of them can settle how to read the rest. */
  constructor({ today, dayOrder }: ReadOptions, writtenDates: string[]) {
    this.today = today;
    this.dayOrder = settleDayOrder(writtenDates, dayOrder);
  }

  dayOf(text: string): Day | null {
    return readWrittenDay(text, this.dayOrder);
  }

  /** Null, and reported, when the text is not a date. */
  readDay(text: string, where: ImportPlace): Day | null {
    const day = this.dayOf(text);
    if (!day) {
      this.skipped.add('badDate', where, text);
    }
    return day;
  }

  /** Null, and reported, when the record is not about a day up to today. */
  locate(date: string, where: ImportPlace): DatedPlace | null {
    const day = this.readDay(date, where);
    if (day && day > this.today) {
      this.skipped.add('future', where, date);
      return null;
    }
    return day ? { day, where } : null;
  }

  addPeriod(period: FoundPeriod, where: ImportPlace): void {
    const { startDate, endDate } = period;
    if (startDate > this.today) {
      this.skipped.add('future', where, startDate);
    } else if (endDate && endDate > this.today) {
      this.periods.push({ period: keepOpen(period, this.today), where });
    } else {
      this.periods.push({ period, where });
    }
  }

  /** For dates that may be mistyped: one wrong year would swallow a year of other periods. */
  addPeriodIfPlausible(period: FoundPeriod, where: ImportPlace): void {
    if (this.checkDates(period, where, VALID_CYCLE_DAYS.max)) {
      this.addPeriod(period, where);
    }
  }

  addPeriodDay({ day }: DatedPlace): void {
    this.periodDays.add(day);
  }

  /** Days of bleeding, which join their neighbours. A start that joins none is left with no end. */
  addPeriodDays({ day: startDate, where }: DatedPlace, endDate: Day | null): void {
    if (!endDate) {
      this.periodDays.add(startDate);
      this.startsWithoutEnd.add(startDate);
    } else if (this.checkDates({ startDate, endDate }, where, LONGEST_TYPED_RANGE)) {
      daysFromTo(startDate, earlierDay(endDate, this.today)).forEach(day =>
        this.periodDays.add(day),
      );
    }
  }

  addFlow(place: DatedPlace, word: string): void {
    const flow = flowNamed(word);
    if (flow) {
      this.addEntries(place, { flow });
    } else if (!isNo(word)) {
      this.skipped.add('unknownValue', place.where, word);
    }
    if (isPeriodFlow(flow)) {
      this.addPeriodDay(place);
    }
  }

  /** A symptom or another entry, by the name that the file gives it. */
  addNamed(place: DatedPlace, heading: string, word: string): void {
    const entries = entriesNamed(heading, word);
    if (entries) {
      this.addEntries(place, entries);
    } else if (word === '') {
      this.skipped.add('unknownField', place.where, heading);
    } else if (!isNo(word)) {
      this.skipped.add('unknownValue', place.where, `${heading}: ${word}`);
    }
  }

  addNote(place: DatedPlace, text: string): void {
    const note = toStorableText(text);
    if (note !== text || note.includes(REPLACEMENT_CHARACTER)) {
      this.skipped.add('damagedText', place.where, note);
    }
    this.addEntries(place, { note });
  }

  addEntries({ day, where }: DatedPlace, entries: Partial<LogEntries>): void {
    const log = this.logs.get(day) ?? { ...NO_ENTRIES, date: day, source: 'manual' };
    const joined = addEntries(log, entries);
    joined.flow = heavierFlow([log.flow, entries.flow]);
    if (joined.note.length > LIMITS.noteLength) {
      this.skipped.add('overLimit', where, 'note');
      joined.note = toStorableText(joined.note.slice(0, LIMITS.noteLength));
    }
    this.logs.set(day, { ...log, ...joined });
  }

  /** A whole log from Tidewren's own export, which has one a day. A future day takes only a note. */
  addLog(log: FoundLog, where: ImportPlace): void {
    if (this.logs.has(log.date)) {
      this.skipped.add('invalidRecord', where, log.date);
    } else if (log.date > this.today && hasEntries({ ...log, note: '' })) {
      this.skipped.add('future', where, log.date);
      this.logs.set(log.date, { ...log, ...NO_ENTRIES, note: log.note });
    } else {
      this.logs.set(log.date, log);
    }
  }

  build(format: ImportFormat): FoundHistory {
    for (const dates of joinBleedingDays(this.periodDays)) {
      const isStartAlone =
        dates.startDate === dates.endDate && this.startsWithoutEnd.has(dates.startDate);
      const period: FoundPeriod = {
        ...dates,
        endDate: isStartAlone ? null : dates.endDate,
        source: 'manual',
      };
      const isGoing = dates.endDate === this.today;
      this.addPeriod(isGoing ? keepOpen(period, this.today) : period, { day: dates.startDate });
    }
    const periods = this.periodsWithoutOverlaps();
    return {
      format,
      periods,
      logs: [...this.logs.values()].filter(hasEntries).sort((a, b) => compareDays(a.date, b.date)),
      skipped: this.skipped.items(),
      messages: [],
      healthSamples: [],
      settings: null,
    };
  }

  /** False, and reported, when the period runs backwards or for more than `mostDays`. */
  private checkDates({ startDate, endDate }: PeriodDates, where: ImportPlace, mostDays: number) {
    if (endDate && endDate < startDate) {
      this.skipped.add('endsBeforeStart', where, startDate);
      return false;
    }
    if (endDate && daysBetween(startDate, endDate) >= mostDays) {
      this.skipped.add('periodTooLong', where, startDate);
      return false;
    }
    return true;
  }

  /** Of two that overlap the earlier stays, unless it is from Health and the other is not. */
  private periodsWithoutOverlaps(): FoundPeriod[] {
    const kept: typeof this.periods = [];
    this.periods.sort((a, b) => compareDays(a.period.startDate, b.period.startDate));
    for (const next of this.periods) {
      const last = kept.at(-1);
      if (!last || lastHeldDay(last.period) < next.period.startDate) {
        kept.push(next);
      } else if (isFromHealth(last.period) && !isFromHealth(next.period)) {
        this.skipped.add('overlap', last.where, last.period.startDate);
        kept.splice(-1, 1, next);
      } else {
        this.skipped.add('overlap', next.where, next.period.startDate);
      }
    }
    return kept.map(({ period }) => period);
  }
}
