import type { Haptics } from '../../src/services/haptics';

export function recordingHaptics(): Haptics & { felt: (keyof Haptics)[] } {
  const felt: (keyof Haptics)[] = [];
  return { felt, success: () => felt.push('success'), tap: () => felt.push('tap') };
}
