import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

import { playHaptic } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

it("uses the system's own touch feedback", () => {
  playHaptic("light");

  expect(Platform.select({ ios: impactAsync, android: performAndroidHapticsAsync })).toHaveBeenCalledTimes(1);
});
