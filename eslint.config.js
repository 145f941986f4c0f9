const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

const DEV_IMPORTS = { group: ["**/dev/**"], message: "client/ must build without dev/." };
const ADAPTER_IMPORTS = {
  group: ["**/device/native/**"],
  message: "Only an entry point imports native adapters. Use the interface in client/device/.",
};
const REACT_IMPORTS = {
  regex:
    "^(react|react-native.*|@tanstack/react-query|@/(components|hooks|navigation|screens)/.*)$",
  message: "This layer runs with no screen mounted and must not depend on React.",
};
const STATEFUL_IMPORTS = {
  group: ["@/services/**", "@/stores/**"],
  message: "client/lib/ holds pure functions.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      "**/.venv/",
      "**/.data/",
      "**/.expo/",
      "**/dist/",
      "server/staticfiles/",
      "test-results/",
      "client/api/schema.ts",
    ],
  },
  expoConfig,
  prettierConfig,
  restrictImports(["client/**"], [DEV_IMPORTS, ADAPTER_IMPORTS]),
  restrictImports(["client/index.ts", "client/device/native/**"], [DEV_IMPORTS]),
  restrictImports(
    ["client/{api,services,stores,unit}/**"],
    [DEV_IMPORTS, ADAPTER_IMPORTS, REACT_IMPORTS],
  ),
  restrictImports(
    ["client/lib/**"],
    [DEV_IMPORTS, ADAPTER_IMPORTS, REACT_IMPORTS, STATEFUL_IMPORTS],
  ),
  { files: ["dev/testing/*.js"], languageOptions: { globals: { jest: "readonly" } } },
]);
