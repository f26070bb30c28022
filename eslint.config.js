const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const APP_FILES = ["{app,src}/**/*.{ts,tsx}"];
const BASE_LAYERS = ["core", "platform", "i18n", "theme", "data", "state", "hooks"];

/** For each directory, the directories of `src` that it may import. */
const ALLOWED_IMPORTS = {
  "src/core": ["core"],
  "src/storage": ["core", "storage"],
  "src/network": ["core", "network"],
  "src/platform": ["core", "platform"],
  "src/i18n": ["core", "i18n"],
  "src/theme": ["core", "theme"],
  "src/data": ["core", "data"],
  "src/state": ["core", "storage", "network", "data", "state"],
  "src/hooks": [...BASE_LAYERS, "storage", "network"],
  "src/components": [...BASE_LAYERS, "components"],
  services: ["core"],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, layers]) => ({ target, from: "src", except: layers })),
  { target: ["app", "src", "services"], from: ["dev", "test", "e2e", "bench", "scripts"] },
  { target: ["app", "src"], from: "services" },
  { target: ["src", "services"], from: "app" },
];

const apisMissingFromHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["PluralRules", "Segmenter", "RelativeTimeFormat", "ListFormat"].map((property) => ({ object: "Intl", property })),
].map((api) => ({ ...api, message: "Hermes does not implement it." }));

const barrelImports = ["date-fns", "date-fns/locale", "lucide-react-native", "zod"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import by path (date-fns/format, lucide-react-native/icons/inbox, zod/mini) to keep the bundle small.",
}));

const translationHookImport = {
  name: "react-i18next",
  importNames: ["useTranslation"],
  message: "Use useI18n, which is cheaper to mount.",
};

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "android", "ios", "screenshots", "test-results", "playwright-report", "coverage"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      curly: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: [...APP_FILES, "services/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...apisMissingFromHermes],
      "no-restricted-imports": ["error", { paths: [...barrelImports, translationHookImport] }],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, "**/*.web.{ts,tsx}"],
    rules: { "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage", "location"] },
  },
  {
    files: ["src/core/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\.|zod/|date-fns/)", message: "src/core imports only zod and date-fns." }] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "src/core is pure: take the current time as an argument.",
        },
      ],
    },
  },
]);
