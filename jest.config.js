/** Packages that Babel must compile, in addition to those that the preset lists. */
const ES_MODULE_PACKAGES = ["immer", "react-redux", "@reduxjs"];
const GESTURE_HANDLER_SOURCE = "<rootDir>/node_modules/react-native-gesture-handler/src";

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      // Metro bundles this package's source. In its CommonJS build, Babel does not recognize the gesture worklets.
      "^react-native-gesture-handler$": `${GESTURE_HANDLER_SOURCE}/index.ts`,
      "^react-native-gesture-handler/jest-utils$": `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
    setupFilesAfterEnv: ["<rootDir>/test/jest/nativeModules.ts", "<rootDir>/test/jest/setup.ts"],
  };
}

// Jest runs `*.test.tsx`, which needs React Native. Vitest runs `*.test.ts`.
module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, the first test of a file also compiles the modules that its routes import.
  testTimeout: 300_000,
  workerIdleMemoryLimit: "1500MB",
};
