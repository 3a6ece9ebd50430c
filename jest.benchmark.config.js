module.exports = {
  ...require('./jest.config'),
  testMatch: ['<rootDir>/test/benchmarks/*.benchmark.ts'],
  // Reading a global through Jest's sandbox is slow, which an app does not pay for.
  sandboxInjectedGlobals: ['Math', 'Date', 'Number', 'Object'],
};
