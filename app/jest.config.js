// These packages ship source that Node cannot run as it is.
const UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  'gifted-charts-core',
  'nativewind',
  'standard-navigation',
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const script = '\\.[jt]sx?$';
  const [transformer, options] = preset.transform[script];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/deviceMocks.js',
      '<rootDir>/testing/hermesIntl.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: {
      [script]: [
        transformer,
        { ...options, plugins: [require.resolve('./testing/inlineImports')] },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNBUILT.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/emptyModule.js',
      '^axios$': require.resolve('axios'),
    },
  };
};

module.exports = {
  globalSetup: '<rootDir>/scripts/generateFonts.js',
  testTimeout: 240_000,
  maxWorkers: 2,
  projects: [project('ios'), project('android')],
};
