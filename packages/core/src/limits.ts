export const LIMITS = {
  lines: 1_000,
  tenders: 20,
  batch: 100,
  jsonBytes: 5 * 1024 * 1024,
  fileBytes: 20 * 1024 * 1024,
  importRows: 200_000,
  amount: 1_000_000_000_000,
  /** Whole units on one line. */
  quantity: 999_999_999,
} as const;
