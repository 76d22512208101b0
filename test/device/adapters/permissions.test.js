import { onPlatform } from "../../support/onPlatform.js";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-camera", () => ({ Camera: {} }));
jest.mock("expo-location", () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn(async () => ({ granted: true })) }));
jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  default: { getNotificationSettings: jest.fn() },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
}));

const load = (os) => onPlatform(os, () => require("../../../src/device/adapters/permissions.js").permissions);

test.each([
  ["android", "coarse", true],
  ["android", "fine", false],
  ["ios", "reduced", true],
  ["ios", "full", false],
])("on %s, a location granted as %s", async (os, accuracy, approximate) => {
  const permissions = load(os);
  require("expo-location").getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    canAskAgain: true,
    [os]: { accuracy },
  });
  expect(await permissions.check("location")).toEqual({ granted: true, canAsk: true, approximate });
});

// After a dismissed dialog, Expo stores `canAskAgain: false` on Android until the next request.
test.each([
  ["android", true],
  ["ios", false],
])("on %s, a refusal that Expo calls final may be asked again: %s", async (os, canAsk) => {
  const permissions = load(os);
  require("expo-location").getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await permissions.check("location")).toMatchObject({ granted: false, canAsk });
});

test.each([
  ["android", 0, { granted: false, canAsk: true }],
  ["ios", -1, { granted: false, canAsk: true }],
  ["ios", 0, { granted: false, canAsk: false }],
  ["ios", 1, { granted: true, canAsk: false }],
])("on %s, notification status %i", async (os, authorizationStatus, expected) => {
  const permissions = load(os);
  require("@notifee/react-native").default.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await permissions.check("notifications")).toEqual(expected);
});

test.each([
  ["android", 34, []],
  ["android", 30, []],
  ["android", 29, [[false, []]]],
  ["android", 26, [[false, []]]],
  ["ios", "18.1", [[false, []]]],
])("on %s %s, photos ask for read access only where the album needs it", async (os, version, calls) => {
  const permissions = load(os);
  jest.spyOn(require("react-native").Platform, "Version", "get").mockReturnValue(version);
  expect((await permissions.request("photos")).granted).toBe(true);
  expect(require("expo-media-library").requestPermissionsAsync.mock.calls).toEqual(calls);
});
