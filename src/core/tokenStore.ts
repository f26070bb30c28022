/** Durable storage of the sync server's bearer token, separate from the records. */
export interface TokenStore {
  /** Resolves with null if no token is stored. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
