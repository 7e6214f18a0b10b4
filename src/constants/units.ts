/** Decimal, so that a file under "25 MB" also fits a service that counts in binary. */
export const KB = 1_000;
export const MB = 1_000_000;
export const GB = 1_000_000_000;
