// Stand-ins for what exists only on a phone.
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 30_000 });

// The cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval,
});

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-teleport", () => jest.requireActual("react-native-teleport/jest"));
// Only native code moves a portal's views into the host, whose `aria-modal` would hide them here.
jest.mock("../../src/ui/modal-host.native", () => ({ ModalHost: () => null }));
jest.mock("burnt", () => ({ toast: jest.fn() }));
jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

const mockSecureItems = new Map();
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key, value) => void mockSecureItems.set(key, value),
  deleteItemAsync: async (key) => void mockSecureItems.delete(key),
}));

const mockSettings = new Map();
jest.mock("expo-sqlite/kv-store", () => ({
  getItemSync: (key) => mockSettings.get(key) ?? null,
  setItemSync: (key, value) => void mockSettings.set(key, value),
}));

const mockNotifications = new Map();
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getAllScheduledNotificationsAsync: async () => [...mockNotifications.values()],
  scheduleNotificationAsync: async (request) => mockNotifications.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockNotifications.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockNotifications.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  useLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock("expo-share-intent", () => ({ useShareIntent: jest.fn() }));
jest.mock("react-native-webview", () => "WebView");

// `launchApp` supplies a real client on better-sqlite3 in place of the one on expo-sqlite.
jest.mock("../../src/platform/connect-client", () => ({ connectClient: jest.fn() }));
// The editor runs in a WebView, which the browser tests cover.
jest.mock("../../src/features/editor/host/editor-page", () => () => null);

beforeEach(() => {
  mockSecureItems.clear();
  mockSettings.clear();
  mockNotifications.clear();
  jest.requireMock("expo-notifications").useLastNotificationResponse.mockReturnValue(null);
  jest.requireMock("expo-share-intent").useShareIntent.mockReturnValue({ shareIntent: {} });
});
