import { format } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { setUpTests } from "react-native-reanimated";
import { setKeyboardHeight, setReducedMotion } from "./interactions";
import { installLayoutEvents, setWindowSize } from "./layout";
import { clearSecureStore } from "./mocks/secureStore";

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]): void {
  consoleMessages.push(format(...values));
}

setUpTests();
installLayoutEvents();
setWindowSize();

beforeEach(async () => {
  jest.useFakeTimers();
  // A test that expects a message replaces this with `jest.spyOn(console, "error").mockImplementation()`.
  console.error = recordConsoleMessage;
  console.warn = recordConsoleMessage;
  setWindowSize();
  setKeyboardHeight(0);
  setReducedMotion(false);
  clearSecureStore();
  await AsyncStorage.clear();
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error or console.warn:\n\n${messages.join("\n\n")}`);
  }
});
