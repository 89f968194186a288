// Captures that wait in the outbox are a company's documents, and belong in nobody's iCloud.
// async-storage and the keychain keep their own data out, and app.json does the same for all of Android.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUSION = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH)) throw new Error('AppDelegate.swift has changed. Update plugins/withoutBackups.js.');
    if (!contents.includes(EXCLUSION)) mod.modResults.contents = contents.replace(LAUNCH, `${EXCLUSION}\n${LAUNCH}`);
    return mod;
  });
