/** Forgets every loaded module and switches the platform, so that what `load` requires starts afresh as on that phone. */
export function onPlatform(os, load) {
  jest.resetModules();
  require("react-native").Platform.OS = os;
  return load();
}
