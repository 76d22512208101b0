const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Raises Android's cap on the AsyncStorage database from 6 MiB, which four long noise logs would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.key !== KEY);
    return { ...gradle, modResults: [...others, { type: "property", key: KEY, value: "64" }] };
  });
