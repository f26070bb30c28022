import * as z from "zod/mini";

import { timestampSchema, uuidSchema } from "./recordSchemas";

const accountSchema = z.object({ serverUrl: z.string(), userId: uuidSchema, username: z.string() });

export const syncStateSchema = z.object({
  /** The account that this device's records belong to. It is kept after a sign-out. */
  account: z.nullable(accountSchema),
  sessionStatus: z.enum(["signedOut", "active", "expired"]),
  /** A different account that is authenticated and waits for the user to add or replace this device's records. */
  pendingAccount: z.nullable(accountSchema),
  cursor: z.nullable(timestampSchema),
  /** In server time. Null until the first full pull after a sign-in has completed. */
  lastFullPullAt: z.nullable(timestampSchema),
});

export type Account = z.infer<typeof accountSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  account: null,
  sessionStatus: "signedOut",
  pendingAccount: null,
  cursor: null,
  lastFullPullAt: null,
};

export function isSameAccount(left: Account, right: Account): boolean {
  return left.serverUrl === right.serverUrl && left.userId === right.userId;
}
