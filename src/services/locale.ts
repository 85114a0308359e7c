export interface Locale {
  /** The BCP 47 tag that dates and times are spelled by, such as "en-GB". */
  languageTag: string;
  /** ISO 3166 alpha-2. */
  region: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}
