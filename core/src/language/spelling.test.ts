import { createSpeller } from './spelling';

const correctionsOf = createSpeller(new Set(['bleeding', 'fever', 'paracetamol', 'tampon']));

it.each([
  ['a missing letter', 'fevr', 'fever'],
  ['an extra letter', 'feaver', 'fever'],
  ['swapped letters', 'fevre', 'fever'],
  ['a wrong letter', 'tampin', 'tampon'],
  ['two slips in a long word', 'parecetemol', 'paracetamol'],
  ['a stretched letter', 'bleeeeeding', 'bleeding'],
  ['digits for letters', 'f3v3r', 'fever'],
])('corrects %s', (_slip, typed, word) => {
  expect(correctionsOf(typed)).toEqual([word]);
});

it('takes a short word with one other letter for another word', () => {
  expect(correctionsOf('fewer')).toEqual([]);
});

describe('with a dictionary', () => {
  const boldCorrectionsOf = createSpeller(new Set(['back', 'fever', 'pain']), new Set(['fewer']));

  it('corrects a wrong letter in a short word', () => {
    expect(boldCorrectionsOf('fevar')).toEqual(['fever']);
  });

  it('parts two words that ran together', () => {
    expect(boldCorrectionsOf('backpain')).toEqual(['back pain']);
  });

  it('leaves a real word alone', () => {
    expect(boldCorrectionsOf('fewer')).toEqual([]);
  });
});
