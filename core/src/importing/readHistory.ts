import { LIMITS } from '../limits';
import { isClueBackup, isClueMeasurements, readClueBackup, readClueMeasurements } from './clue';
import { isDrip, readDrip } from './drip';
import { isFlo, readFlo } from './flo';
import type { FoundHistory, ReadOptions } from './foundHistory';
import { ImportError } from './importError';
import { isObject } from './json';
import { isOwnExport, readOwnExport } from './ownExport';
import { readSpreadsheet } from './spreadsheet';
import { readTable } from './table';

const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF-';
const BYTE_ORDER_MARK = /^\uFEFF+/;

/** A bracket alone is not enough: `[My periods]` is a title. */
const JSON_OPENING = /^\s*[[{]\s*(?:["[{]|$)/;

/** As git does, take a file for binary when a NUL comes early in it. */
const isBinary = (text: string) =>
  text.startsWith(PDF_SIGNATURE) || text.slice(0, 8000).includes('\0');

/** Undefined for text that is not meant as JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (JSON_OPENING.test(text)) {
      throw new ImportError('brokenJson');
    }
    return undefined;
  }
}

function readJson(json: unknown, options: ReadOptions): FoundHistory {
  if (isClueMeasurements(json)) {
    return readClueMeasurements(json, options);
  }
  if (isObject(json) && isFlo(json)) {
    return readFlo(json, options);
  }
  if (isObject(json) && isClueBackup(json)) {
    return readClueBackup(json, options);
  }
  if (isObject(json) && isOwnExport(json)) {
    return readOwnExport(json, options);
  }
  throw new ImportError('unknownJson');
}

function readCsv(text: string, options: ReadOptions): FoundHistory {
  const table = readTable(text);
  return isDrip(table) ? readDrip(table, options) : readSpreadsheet(table, options);
}

/** The history in an exported file, whose format is told from its text. Throws an `ImportError`. */
export function readHistory(fileText: string, options: ReadOptions): FoundHistory {
  if (fileText.length > LIMITS.importBytes) {
    throw new ImportError('tooLarge');
  }
  if (fileText.startsWith(ZIP_SIGNATURE)) {
    throw new ImportError('zip');
  }
  if (isBinary(fileText)) {
    throw new ImportError('notText');
  }
  const text = fileText.replace(BYTE_ORDER_MARK, '');
  if (text.trim() === '') {
    throw new ImportError('empty');
  }
  const json = parseJson(text);
  return json === undefined ? readCsv(text, options) : readJson(json, options);
}
