import { dayOfSample, type HealthSample } from '@tidewren/core';
import { SAMPLE_TYPES } from '../../src/health/samples';
import type { HealthSource } from '../../src/services/health';

export interface FixedHealth extends HealthSource {
  allowed: boolean;
  samples: HealthSample[];
}

export function fixedHealth(samples: HealthSample[] = []): FixedHealth {
  const health: FixedHealth = {
    allowed: true,
    samples,
    requestAccess: async () => health.allowed,
    read: async (type, since) =>
      health.samples.filter(
        sample => sample.type === SAMPLE_TYPES[type] && dayOfSample(sample) >= since,
      ),
  };
  return health;
}
