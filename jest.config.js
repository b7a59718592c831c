const ES_MODULES = ['jotai', 'uuid', '@exodus/bytes', 'birpc'];

const typescript = {
  testEnvironment: 'node',
  transform: {
    '\\.(tsx?|m?js)$': [
      'ts-jest',
      {
        tsconfig: {
          allowJs: true,
          rootDir: '.',
          module: 'commonjs',
          target: 'es2022',
          jsx: 'react-jsx',
          isolatedModules: true,
          esModuleInterop: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`, '<rootDir>/dist/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...typescript,
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/*.test.ts', '<rootDir>/test/simulation/**/*.test.ts'],
    },
    {
      // These run what `npm run build` made.
      ...typescript,
      displayName: 'built',
      testMatch: ['<rootDir>/test/{browser,cli}/**/*.test.ts'],
    },
  ],
};
