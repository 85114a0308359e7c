import { relative } from 'node:path';

const MAX_BYTES = 5_000_000;
const NOT_FOR_PHONES = /^(dev|e2e|server)\//;
const DEV_SERVER = /(localhost|127\.0\.0\.1|10\.0\.2\.2):3000/;

interface Bundle {
  code: string;
  /** The files that it was made from, as its source map lists them. */
  sources: string[];
}

export const megabytes = (bytes: number) => `${(bytes / 1_000_000).toFixed(2)} MB`;

/** What stands in the way of shipping a bundle that was made for the server at `host`. */
export function bundleProblems({ code, sources }: Bundle, host: string): string[] {
  const problems = sources
    .map(source => relative(process.cwd(), source))
    .filter(source => NOT_FOR_PHONES.test(source))
    .map(source => `it includes ${source}`);

  const bytes = Buffer.byteLength(code);
  if (bytes > MAX_BYTES) {
    problems.push(`it is ${megabytes(bytes)}, over the limit of ${megabytes(MAX_BYTES)}`);
  }
  if (!code.includes(`https://${host}`)) {
    problems.push("it lacks the server's address");
  }
  if (DEV_SERVER.test(code)) {
    problems.push("it holds the dev server's address");
  }
  return problems;
}
