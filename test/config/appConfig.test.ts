import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig, ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';

import withAndroidPrivacy from '../../plugins/withAndroidPrivacy';
import withIosSourceMap from '../../plugins/withIosSourceMap';
import { createTemporaryDirectory } from '../temporaryDirectory';

const PROJECT_ROOT = path.join(__dirname, '../..');

interface NativeConfig {
  ios: Record<'infoPlist' | 'entitlements' | 'podfileProperties', Record<string, unknown>>;
  android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
}

function runCli<Output>(command: string, parameters: string[]): Output {
  const output = execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin', command),
    [...parameters, '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output) as Output;
}

let nativeConfig: NativeConfig;

beforeAll(() => {
  type Introspection = { _internal: { modResults: NativeConfig } };
  nativeConfig = runCli<Introspection>('expo', ['config', '--type', 'introspect'])._internal.modResults;
});

describe('iOS', () => {
  it('builds with SQLCipher', () => {
    expect(nativeConfig.ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  it('writes a source map in a release build, which keeps debug information out of the bundle', async () => {
    const updateBuildProperty = jest.fn();
    const config: ExportedConfig = withIosSourceMap({ name: 'Mastlight', slug: 'mastlight' });

    await config.mods?.ios?.xcodeproj?.({
      ...config,
      modRequest: {},
      modResults: { updateBuildProperty },
    } as ExportedConfigWithProps);

    expect(updateBuildProperty).toHaveBeenCalledWith('SOURCEMAP_FILE', expect.any(String), 'Release');
  });

  it('has no entitlement', () => {
    expect(nativeConfig.ios.entitlements).toEqual({});
  });

  it('has no background mode and does not expose its files', () => {
    expect(nativeConfig.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(nativeConfig.ios.infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  it.each(['en', 'fr', 'de'])('has %s text for exactly the permissions that it declares', (language) => {
    const localePath = path.join(PROJECT_ROOT, `assets/locales/${language}.json`);
    const locale = JSON.parse(readFileSync(localePath, 'utf8')) as { ios: object };
    // expo-dev-client removes its local network key from a release build.
    const declaredKeys = Object.keys(nativeConfig.ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.keys(locale.ios).sort()).toEqual(declaredKeys.sort());
  });

  it('supports split view, the system theme and three languages', () => {
    expect(nativeConfig.ios.infoPlist).toMatchObject({
      UIRequiresFullScreen: false,
      UIUserInterfaceStyle: 'Automatic',
      CFBundleLocalizations: ['en', 'fr', 'de'],
    });
  });
});

describe('Android', () => {
  function listDeclaredPermissions(): AndroidConfig.Manifest.ManifestUsesPermission['$'][] {
    const permissions = nativeConfig.android.manifest.manifest['uses-permission'] ?? [];
    return permissions.map(({ $ }) => $).filter((attributes) => attributes['tools:node'] !== 'remove');
  }

  async function generateSourceFile(relativePath: string): Promise<string> {
    const platformProjectRoot = createTemporaryDirectory();
    const config: ExportedConfig = withAndroidPrivacy({ name: 'Mastlight', slug: 'mastlight' });
    await config.mods?.android?.dangerous?.({
      ...config,
      modRequest: { platformProjectRoot },
    } as ExportedConfigWithProps);
    return readFileSync(path.join(platformProjectRoot, 'app/src', relativePath), 'utf8');
  }

  it('builds with SQLCipher', () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.sqlite.useSQLCipher', value: 'true' }),
    );
  });

  it('adds only the permissions that the app uses', () => {
    const names = listDeclaredPermissions().map((attributes) => attributes['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to the versions whose camera needs it', () => {
    expect(listDeclaredPermissions()).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });

  it('removes network access from a release build', async () => {
    expect(await generateSourceFile('release/AndroidManifest.xml')).toContain(
      'INTERNET" tools:node="remove"',
    );
  });

  it('turns off the WebView’s usage metrics and Safe Browsing', () => {
    expect(nativeConfig.android.manifest.manifest.application?.[0]?.['meta-data']).toEqual(
      expect.arrayContaining([
        { $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' } },
        { $: { 'android:name': 'android.webkit.WebView.EnableSafeBrowsing', 'android:value': 'false' } },
      ]),
    );
  });

  it('opts out of backups', () => {
    expect(nativeConfig.android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes files and preferences from %s', async (section) => {
    const rules = await generateSourceFile('main/res/xml/data_extraction_rules.xml');

    expect(rules).toMatch(new RegExp(`<${section}>.*domain="file".*domain="sharedpref".*</${section}>`, 's'));
  });
});

it.each(['apple', 'android'])('autolinks the local module on %s', (platform) => {
  const { modules } = runCli<{ modules: object[] }>('expo-modules-autolinking', [
    'resolve',
    '--platform',
    platform,
  ]);

  expect(modules).toContainEqual(expect.objectContaining({ packageName: 'device-privacy' }));
});
