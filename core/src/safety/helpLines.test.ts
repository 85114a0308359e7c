import { helpLinesFor } from './helpLines';

it("gives a region's emergency numbers and crisis line", () => {
  expect(helpLinesFor('GB')).toEqual({ emergency: ['999', '112'], crisis: '116 123' });
});

it('gives 112 and no crisis line in the rest of the EEA', () => {
  expect(helpLinesFor('PT')).toEqual({ emergency: ['112'], crisis: null });
});

it('guesses no number elsewhere', () => {
  expect(helpLinesFor('JP')).toEqual({ emergency: [], crisis: null });
});
