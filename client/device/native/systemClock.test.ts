import { systemClock } from "./systemClock";

beforeEach(() => jest.useFakeTimers({ now: 5000 }));
afterEach(() => jest.useRealTimers());

test("a timer fires after its delay", () => {
  const fireTimes = [];
  systemClock.setTimer(1000, () => fireTimes.push(systemClock.getTime()));
  jest.runAllTimers();
  expect(fireTimes).toEqual([6000]);
});

test("a cancelled timer does not fire", () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setTimer(1000, callback);
  cancelTimer();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});
