const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const withManifestEntries = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // The web view that prints the PDF reports through a system service, which needs no permission.
    const set = (name, value) =>
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    set('android.webkit.WebView.MetricsOptOut', 'true');
    set('android.webkit.WebView.EnableSafeBrowsing', 'false');
    return mod;
  });

const withSourceSets = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sourceSets = join(mod.modRequest.platformProjectRoot, 'app/src');
      await cp(join(__dirname, 'android-privacy'), sourceSets, { recursive: true });
      return mod;
    },
  ]);

/** What app.json cannot say: no network in a release, and no copy to a cloud or a new phone. */
module.exports = (config) => withSourceSets(withManifestEntries(config));
