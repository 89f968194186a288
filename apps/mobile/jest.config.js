const { dirname } = require('node:path');
const LEFT_OUT = require('./shims/leftOut');

const lucideIcons = dirname(require.resolve('lucide-react-native/icons'));
const shippedAsModules = '@reduxjs|immer|react-redux|@shopify/flash-list';

const projectFor = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/jest/nativeModules.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${shippedAsModules}|`),
    ),
    moduleNameMapper: {
      [`^(${LEFT_OUT.join('|')})$`]: '<rootDir>/jest/empty.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js`,
      '^@react-native-vector-icons/material-design-icons$': '<rootDir>/shims/PaperGlyph.tsx',
    },
  };
};

// The first test that renders the routes also compiles them, which takes about a minute.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 240_000 };
