/** Browsers run worklets as ordinary functions, so the web bundle omits the copy of each one's source code. */
const WEB_CONFIG = {
  presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
  plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
};

const NATIVE_CONFIG = { presets: ["babel-preset-expo"] };

module.exports = (api) => (api.caller((caller) => caller?.platform === "web") ? WEB_CONFIG : NATIVE_CONFIG);
