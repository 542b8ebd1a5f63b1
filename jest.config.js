module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/stylesheet.js' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@legendapp/motion|lucide-react-native))',
  ],
  // Each worker loads all of React Native, and the first render in a file compiles the lazy parts.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
