const { getDefaultConfig } = require("expo/metro-config");

/** React is needed at once. Inlining Redux Toolkit's re-export of immer would bundle immer's CommonJS build as well. */
const NON_INLINED_MODULES = ["react", "react/jsx-dev-runtime", "react/jsx-runtime", "react-native", "immer"];

const config = getDefaultConfig(__dirname);

// A module is evaluated on its first use, so a start does not run the code of sheets, forms and hidden screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires: NON_INLINED_MODULES },
});

module.exports = config;
