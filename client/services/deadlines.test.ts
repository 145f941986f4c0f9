import { FakeClock } from "../../dev/standIns/FakeClock";
import { Deadlines } from "./deadlines";

let clock, deadlines, callback, clockOffsetMs;

beforeEach(() => {
  clock = new FakeClock();
  clockOffsetMs = 0;
  deadlines = new Deadlines({
    getTime: () => clock.getTime() + clockOffsetMs,
    setTimer: (delayMs, timerCallback) => clock.setTimer(delayMs, timerCallback),
  });
  callback = jest.fn();
});
afterEach(() => jest.restoreAllMocks());

test("a deadline runs on its timer, and not before", async () => {
  deadlines.setDelay("key", 1_000, callback);
  await clock.advanceTime(999);
  deadlines.checkDeadlines();
  expect(callback).not.toHaveBeenCalled();

  await clock.advanceTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test("with timers paused a check runs the deadline, and its timer does not run it again", async () => {
  clock.pauseTimers();
  deadlines.setDelay("key", 1_000, callback);
  await clock.advanceTime(5_000);
  deadlines.checkDeadlines();
  expect(callback).toHaveBeenCalledTimes(1);

  clock.resumeTimers();
  await clock.advanceTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test("setting a key again replaces its deadline", async () => {
  deadlines.setDelay("key", 1_000, () => callback("first"));
  deadlines.setDelay("key", 2_000, () => callback("second"));
  await clock.advanceTime(2_000);
  expect(callback.mock.calls).toEqual([["second"]]);
});

test("a deadline that an earlier callback of the same check clears does not run", async () => {
  clock.pauseTimers();
  deadlines.setDelay("later", 2_000, callback);
  deadlines.setDelay("earlier", 1_000, () => deadlines.clearDeadline("later"));
  await clock.advanceTime(5_000);
  deadlines.checkDeadlines();
  expect(callback).not.toHaveBeenCalled();
});

test("a callback that throws does not prevent the next one", () => {
  jest.spyOn(console, "warn").mockImplementation();
  deadlines.setDelay("failing", -2, () => {
    throw new Error("Injected failure");
  });
  deadlines.setDelay("key", -1, callback);
  deadlines.checkDeadlines();
  expect(callback).toHaveBeenCalledTimes(1);
});

test("setting the clock back by 2 h does not postpone a deadline", async () => {
  clock.pauseTimers();
  deadlines.setDelay("key", 10_000, callback);
  clockOffsetMs = -2 * 3_600_000;
  deadlines.checkDeadlines();
  await clock.advanceTime(10_000);
  deadlines.checkDeadlines();
  expect(callback).toHaveBeenCalledTimes(1);
});

test("no deadline runs after stop", async () => {
  deadlines.setDelay("before", 1_000, callback);
  deadlines.stop();
  deadlines.setDelay("after", 1_000, callback);
  await clock.advanceTime(2_000);
  expect(callback).not.toHaveBeenCalled();
});
