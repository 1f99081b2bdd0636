// server/tests/faults/test_sync_simulation.py runs this configuration.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  rootDir: '../../..',
  testMatch: ['<rootDir>/src/testing/simulation/*.simulation.ts'],
  setupFiles: ['<rootDir>/src/testing/simulation/setup.ts'],
  // The app's timers and clock are simulated. Node's HTTP client needs the rest.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
  testTimeout: 3_600_000,
};
