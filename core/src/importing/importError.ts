import { LIMITS } from '../limits';

const MESSAGES = {
  empty: () => 'This file is empty.',
  zip: () =>
    'This is a zip file or a workbook. Unzip it and pick the file inside, or save the sheet as CSV.',
  tooLarge: () => `This file is over ${LIMITS.importBytes / 1024 / 1024} MB, which is too large.`,
  notText: () => 'This is not a text file that Tidewren can read. Pick a JSON or CSV UTF-8 file.',
  brokenJson: () => 'This JSON file is damaged or cut short. Try exporting it again.',
  unknownJson: () =>
    'This JSON file has an unknown shape. Tidewren reads its own export, Flo’s, and Clue’s measurements.json.',
  newerVersion: () => 'This file is from a newer version of Tidewren. Update the app to import it.',
  brokenCsv: (example: string) =>
    `A quotation mark in this file is not closed, near “${example}”. Fix it and try again.`,
  noDateColumn: () =>
    'No date column was found. Put your dates under a heading such as “Date” or “Start date”, written like 2024-05-31.',
  dayOrder: (example: string) =>
    `The dates in this file can be read two ways. In ${example}, does the day or the month come first?`,
};

export type ImportFailure = keyof typeof MESSAGES;

/** Why a file cannot be read at all. The message is written for the user. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly cause: ImportFailure;
  /** The file's own text at fault, for `dayOrder` and `brokenCsv`. */
  readonly example: string;

  constructor(cause: ImportFailure, example = '') {
    super(MESSAGES[cause](example));
    this.cause = cause;
    this.example = example;
  }
}
