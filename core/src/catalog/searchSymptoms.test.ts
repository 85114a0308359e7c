import { searchSymptoms } from './searchSymptoms';

it('finds a symptom by the start of any word in its label', () => {
  expect(searchSymptoms('Breas')).toEqual(['tender_breasts']);
});

it('finds a symptom by an everyday word', () => {
  expect(searchSymptoms('fatigue')).toEqual(['tired']);
});

it('needs every typed word to match', () => {
  expect(searchSymptoms('pain back')).toEqual(['back_pain']);
});
