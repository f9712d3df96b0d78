const [nodeMajor, nodeMinor] = process.versions.node.split('.').map(Number);
if (nodeMajor < 22 || (nodeMajor === 22 && nodeMinor < 13)) {
  // better-sqlite3-multiple-ciphers crashes with a segmentation fault on older versions.
  console.error(`The tests need Node 22.13 or later (24 is recommended), received ${process.version}.`);
  process.exit(1);
}

process.env.TZ = 'Europe/Paris';

const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
  'fast-check',
  'pure-rand',
];
const transformIgnorePatterns = [`/node_modules/(?!(${untranspiledPackages.join('|')}))`];
const nativeTestPatterns = ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'];

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: nativeTestPatterns,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts', '<rootDir>/test/setup/native.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,bench}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
