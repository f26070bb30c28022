/** A failed connection to a host with several addresses is an `AggregateError`, whose own message is empty. */
export function formatErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(formatErrorMessage).join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}
