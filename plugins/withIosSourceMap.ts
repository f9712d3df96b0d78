import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** The `xcode` package has no type declarations. */
interface XcodeProject {
  updateBuildProperty(name: string, value: string, configurationName: string): void;
}

/**
 * Hermes keeps about 1.3 MB of debug information in the bundle unless it writes a source map.
 * Gradle asks for one by default; react-native-xcode.sh does so only when SOURCEMAP_FILE is set.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    project.updateBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"', 'Release');
    return modConfig;
  });

export default withIosSourceMap;
