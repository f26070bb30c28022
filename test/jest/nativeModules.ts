// Replaces the native side of each library. The JavaScript side runs as it does on a phone.
import "expo-router/testing-library";

// expo-router/testing-library registers Reanimated's mock, under which the real bottom sheet throws.
jest.dontMock("react-native-reanimated");

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual<object>("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual<object>("react-native-keyboard-controller/jest"),
  ...jest.requireActual<object>("./mocks/keyboardState"),
}));
jest.mock("react-native-reanimated/lib/module/hook/useReducedMotion", () => ({ useReducedMotion: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-pager-view", () => jest.requireActual<object>("./mocks/PagerView"));
jest.mock("expo-secure-store", () => jest.requireActual<object>("./mocks/secureStore"));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  ...jest.requireActual<object>("./mocks/flashListLayout"),
}));
