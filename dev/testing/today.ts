/** The day that screen tests, assistant tests and journeys run on: a Monday. */
export const TODAY = '2027-03-22';

/** Local time. */
export const NOW = `${TODAY}T10:00:00`;
