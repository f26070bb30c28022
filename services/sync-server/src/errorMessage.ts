import type * as z from "zod/mini";

/** A failed connection to a host with several addresses is an `AggregateError`, whose own message is empty. */
export function formatErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(formatErrorMessage).join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}

/** Formats the first issue as `<field path>: <message>`. `rootName` is the path of the value itself. */
export function formatValidationError({ issues: [issue] }: z.core.$ZodError, rootName: string): string {
  return `${issue?.path.join(".") || rootName}: ${issue?.message}`;
}
