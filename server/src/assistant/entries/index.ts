export { mentionedSymptoms, readEntries } from './readEntries';
