/** The server applies a write once, however often it arrives with the same key. */
export const appliedOnce = (key: string) => ({ 'Idempotency-Key': key });
