import { randomUUID } from "expo-crypto";

/** Returns a lowercase version 4 UUID. */
export function generateId(): string {
  return randomUUID();
}
