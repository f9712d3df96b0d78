import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Up to Android 9 (API 28), expo-image-picker refuses to open the camera without this permission. */
const LEGACY_STORAGE_DECLARATION = {
  'android:name': WRITE_STORAGE_PERMISSION,
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** The camera permission implies these features, which would hide the app from tablets without them. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Narrows what the camera adds to the manifest. */
const withAndroidCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== WRITE_STORAGE_PERMISSION,
    );
    manifest['uses-permission'] = [...otherPermissions, { $: LEGACY_STORAGE_DECLARATION }];
    manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });

export default withAndroidCamera;
