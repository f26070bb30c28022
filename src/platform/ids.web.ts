import { getRandomValues } from "expo-crypto";

const VERSION_BYTE_INDEX = 6;
const VARIANT_BYTE_INDEX = 8;

function applyUuidBits(byte: number, index: number): number {
  if (index === VERSION_BYTE_INDEX) {
    return (byte & 0x0f) | 0x40;
  }
  return index === VARIANT_BYTE_INDEX ? (byte & 0x3f) | 0x80 : byte;
}

/** Returns a lowercase version 4 UUID. Browsers omit `randomUUID` on a plain `http` origin such as a LAN server. */
export function generateId(): string {
  const bytes = getRandomValues(new Uint8Array(16)).map(applyUuidBits);
  const hexDigits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  return hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
