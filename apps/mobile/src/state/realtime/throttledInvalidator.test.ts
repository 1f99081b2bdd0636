import { createThrottledInvalidator } from './throttledInvalidator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reduces a burst of 35 events to a first and a last invalidation', () => {
  const invalidateQueries = jest.fn();

  createThrottledInvalidator({ invalidateQueries }).invalidateKeys(Array(35).fill(['feed']));
  jest.runAllTimers();

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});
