import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

/**
 * From Android 12, `allowBackup="false"` no longer stops a device transfer, which would copy the photos
 * and the text of scheduled reminders.
 */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Only a development build needs the network, to reach Metro. Web pages open in the browser's process. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const SOURCE_FILES = {
  'main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
};

/** Keeps the app's data on the device: no backup, no transfer, and no network access in a release build. */
const withAndroidPrivacy: ConfigPlugin = (config) => {
  const configWithRules = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // The PDF viewer's WebView would otherwise report to Google through Play services.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false',
    );
    return modConfig;
  });

  return withDangerousMod(configWithRules, [
    'android',
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(SOURCE_FILES)) {
        const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);
};

export default withAndroidPrivacy;
