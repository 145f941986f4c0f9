const PACKAGES_TO_TRANSFORM = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@noble",
  "@scure",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts", "**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.js"],
    transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")}))`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/client/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      // The preset selects axios's browser build, which resolves requests through a stubbed fetch.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
};
