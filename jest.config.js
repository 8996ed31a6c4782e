const nodeProject = {
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!p-retry|is-network-error|expo/virtual)'],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/core/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/{functions,dev,tests/rules}/**/*.test.ts'],
    },
  ],
};
