import Papa from 'papaparse';
import { ImportError } from './importError';

const EXAMPLE_LENGTH = 30;

// Left to guess the line ends, Papa takes many seconds over a long file on Hermes.
const parseCsv = (text: string, delimiter: string, rowLimit?: number) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowLimit });

/** In `a, "b, c"`, the space would make the quotation marks part of the text. */
const unpadQuotedCells = (text: string, delimiter: string) =>
  text.includes(' "')
    ? text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')
    : text;

/** For trying out a separator, so it refuses nothing. */
export const firstLines = (text: string, delimiter: string, count: number): string[][] =>
  parseCsv(unpadQuotedCells(text, delimiter), delimiter, count).data;

export function parseLines(text: string, delimiter: string): string[][] {
  const unpadded = unpadQuotedCells(text, delimiter);
  const { data, errors } = parseCsv(unpadded, delimiter);
  // An open quotation mark swallows the rows after it.
  const [error] = errors;
  if (error) {
    const [example] = unpadded.slice(error.index).slice(0, EXAMPLE_LENGTH).split('\n');
    throw new ImportError('brokenCsv', example);
  }
  return data;
}
