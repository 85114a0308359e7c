import { toStorableText } from '@tidewren/core';

// Here and not in core/, because only these tests are compiled with React Native's Babel preset.
it('keeps the character before a lone surrogate', () => {
  expect(toStorableText('ab\uDE00c')).toBe('abc');
});
