const { getIOSPreset, getAndroidPreset } = require('jest-expo/config/getPlatformPreset');

function project({ watchPlugins, ...preset }) {
  return {
    ...preset,
    // The date picker's colour library ships as ES modules only.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(color|'),
    ),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/nativeModules.ts'],
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/testing/modalWatch.tsx'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@react-native-vector-icons/material-design-icons$': '<rootDir>/components/ui/PaperIcon.tsx',
      '^@/(.*)$': '<rootDir>/$1',
    },
  };
}

// With a cold cache, a test that opens screens also compiles them.
module.exports = { testTimeout: 300_000, projects: [project(getIOSPreset()), project(getAndroidPreset())] };
