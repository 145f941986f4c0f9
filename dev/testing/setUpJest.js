require("react-native-gesture-handler/jestSetup");

const { beforeEach } = require("@jest/globals");

const { setFontScale } = require("./setFontScale");

// React Native's mock has a `fontScale` of 2, which selects the large-text layouts.
beforeEach(() => setFontScale(1));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
