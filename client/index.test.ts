// Each test loads the production entry point into a new module registry. The preset mocks the native
// modules that are not mocked here.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-location", () => ({
  ...jest.createMockFromModule("expo-location"),
  getForegroundPermissionsAsync: async () => ({ granted: true, ios: { accuracy: "full" } }),
  hasServicesEnabledAsync: async () => true,
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissNotificationAsync: async () => {},
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: "granted" }),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));
jest.mock("./services/createServices", () => ({
  createServices: jest.fn(jest.requireActual("./services/createServices").createServices),
}));

const API_URL = "https://dispatch.example.com";

globalThis.XMLHttpRequest = jest.fn();
// The first load transforms the whole app, which on a cold cache would exceed a test's timeout.
jest.requireActual("./index");

let reactNative;
let testingLibrary;

function loadEntryPoint(apiUrl) {
  if (apiUrl) process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.requireActual("./index");
}

function getServices() {
  return jest.requireMock("./services/createServices").createServices.mock.results[0]?.value;
}

async function renderRootComponent() {
  const [, getComponent] = reactNative.AppRegistry.registerComponent.mock.lastCall;
  return testingLibrary.renderAsync(jest.requireActual("react").createElement(getComponent()));
}

beforeEach(() => {
  jest.resetModules();
  delete process.env.EXPO_PUBLIC_API_URL;
  jest.spyOn(console, "warn").mockClear();
  reactNative = jest.requireActual("react-native");
  testingLibrary = jest.requireActual("@testing-library/react-native/pure");
  jest.spyOn(reactNative.AppRegistry, "registerComponent");
  reactNative.NativeModules.BlePlx = {
    addListener: jest.fn(),
    createClient: jest.fn(),
    removeListeners: jest.fn(),
    state: async () => "PoweredOff",
  };
});

afterEach(async () => {
  await testingLibrary.cleanupAsync();
  getServices()?.stop();
  jest.dontMock("expo-constants");
  jest.dontMock("./device/native/nativeNetwork");
  jest.dontMock("./device/native/nativeStorage");
});

test("the app starts and shows Sign-in", async () => {
  loadEntryPoint(API_URL);
  const screen = await renderRootComponent();
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeTruthy();
  expect(console.warn).not.toHaveBeenCalled();
});

test("a headless start reports the fix that launched it before the task ends", async () => {
  const { createTestApp } = jest.requireActual("../dev/testing/createTestApp");
  const terminatedApp = await createTestApp();
  await terminatedApp.startShift();
  terminatedApp.services.stop();
  const { network, secureStorage, storage } = terminatedApp.device;
  jest.doMock("./device/native/nativeNetwork", () => ({ nativeNetwork: network }));
  jest.doMock("./device/native/nativeStorage", () => ({
    nativeSecureStorage: secureStorage,
    nativeStorage: storage,
  }));

  loadEntryPoint(API_URL);
  const [, executeTask] = jest.requireMock("expo-task-manager").defineTask.mock.lastCall;
  const coords = { latitude: 38.9123, longitude: -77.03, accuracy: 8, heading: 0, speed: 0 };
  await executeTask({ data: { locations: [{ coords, timestamp: Date.now() }] } });

  const reports = terminatedApp.faults.getRequests("PUT /driver/location");
  expect(reports.at(-1).body).toMatchObject({ lat: 38.9123 });
});

test("the push gateway registers no token", async () => {
  loadEntryPoint(API_URL);
  expect(await getServices().device.push.register()).toBeNull();
});

test.each([
  [true, "NativeMap"],
  [false, "StreetMap"],
])(
  "with hasGoogleMapsKey %s, Android uses %s and iOS NativeMap",
  async (hasGoogleMapsKey, androidMap) => {
    jest.doMock("expo-constants", () => ({
      ...jest.requireActual("expo-constants"),
      __esModule: true,
      default: { expoConfig: { extra: { hasGoogleMapsKey } } },
    }));
    loadEntryPoint(API_URL);
    const screen = await renderRootComponent();
    const { MapView } = screen.UNSAFE_getByType(jest.requireActual("./App").App).props;
    expect(MapView.name).toBe(
      reactNative.Platform.select({ ios: "NativeMap", android: androidMap }),
    );
  },
);

test.each([
  [undefined, "EXPO_PUBLIC_API_URL is not set."],
  ["http://dispatch.example.com", /must be an HTTPS base URL/],
])("API address %s is refused with a message", async (apiUrl, expectedMessage) => {
  loadEntryPoint(apiUrl);
  const screen = await renderRootComponent();
  expect(await screen.findByText(expectedMessage)).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Sign in" })).toBeNull();
});
