import { expect, it, vi } from "vitest";

import { generateId } from "./ids.web";

const getRandomValues = vi.hoisted(() => vi.fn());
vi.mock("expo-crypto", () => ({ getRandomValues }));

it.each([
  [0x00, "00000000-0000-4000-8000-000000000000"],
  [0xff, "ffffffff-ffff-4fff-bfff-ffffffffffff"],
])("formats random bytes of value %i as the version 4 UUID %s", (byte, expectedId) => {
  getRandomValues.mockImplementation((bytes: Uint8Array) => bytes.fill(byte));

  expect(generateId()).toBe(expectedId);
});
