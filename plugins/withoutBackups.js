const path = require("node:path");
const {
  AndroidConfig,
  CodeGenerator,
  XML,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const EVERYTHING = {
  exclude: ["root", "file", "database", "sharedpref"].map((domain) => ({ $: { domain, path: "." } })),
};

const EXCLUDE_FOLDERS = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var folder = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? folder.setResourceValues(values)
      }
    }`;

// From Android 12 on, `allowBackup` no longer stops a transfer to another phone.
const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      await XML.writeXMLAsync({
        path: path.join(project.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": EVERYTHING, "device-transfer": EVERYTHING } },
      });
      return project;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return android;
  });

// iCloud takes the unsaved photos in Documents. AsyncStorage excludes its own folder only once a launch, so the one
// that it makes after Delete all would be taken too.
const withExcludedFolders = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "without-backups",
      comment: "    //",
    }).contents;
    return delegate;
  });

/** Keeps the store and the unsaved photos out of backups and phone-to-phone transfers. */
module.exports = (config) => withPlugins(config, [withRulesFile, withRulesInManifest, withExcludedFolders]);
