/** Each of these holds at most one row, whose `id` is 1. */
export interface OfficeTables {
  setupLinks: { id: number; tokenHash: string; expiresAt: string };
  /** Present only in a database that `companion demo` filled. */
  demoMarks: { id: number; filledAt: string };
}
