/** The words for the user that a port's rejection carries. */
export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
