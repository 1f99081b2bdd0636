import { loadServerClock } from './serverClock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('uses the device time when it is later than the last server time', async () => {
  const clock = await loadServerClock();

  clock.observeDateHeader('Thu, 07 Jan 2027 10:00:00 GMT');

  expect(clock.getCurrentTime()).toEqual(new Date('2027-01-08T10:00:00Z'));
});

it('uses the last server time after a restart with a reset device clock', async () => {
  (await loadServerClock()).observeDateHeader('Thu, 07 Jan 2027 10:00:00 GMT');

  jest.setSystemTime(0);

  expect((await loadServerClock()).getCurrentTime()).toEqual(new Date('2027-01-07T10:00:00Z'));
});
