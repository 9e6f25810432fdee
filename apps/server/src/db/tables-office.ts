export interface OfficeTables {
  /** Holds at most one row, whose `id` is 1. */
  setupLinks: { id: number; tokenHash: string; expiresAt: string };
  /** Has its one row only in a database that `companion demo` filled. */
  demoMarks: { id: number; filledAt: string };
  resetLinks: {
    userId: string;
    tokenHash: string;
    expiresAt: string;
    /** The owner who made it, or null when the server's operator did. */
    issuedBy: string | null;
  };
  invitations: {
    id: string;
    tenantId: string;
    email: string;
    displayName: string;
    /** An `Access`, as JSON. */
    access: string;
    tokenHash: string;
    expiresAt: string;
    issuedBy: string;
  };
  stagedImports: {
    id: string;
    membershipId: string;
    /** What the file is to be imported into. */
    target: string;
    createdAt: string;
    /** The file's name, the options chosen and its preview, as JSON. */
    details: string;
    bytes: Buffer;
  };
}
