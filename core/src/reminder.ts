/** Shown, written or spoken wherever the fertile window or ovulation is. */
export const ESTIMATE_REMINDER = 'Estimates are not for contraception or pregnancy planning.';
