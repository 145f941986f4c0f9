import { createJob } from "../../../dev/fakeServer";
import { createTimeline } from "./timeline";

const JOB = createJob({
  status: "cancelled",
  acceptedAt: "2027-01-07T15:00:00Z",
  arrivedAt: "2027-01-07T15:10:00Z",
  endedAt: "2027-01-07T15:15:00Z",
});

test.each([
  ["ahead", "2027-01-07T17:01:00Z"],
  ["behind", "2027-01-07T13:01:00Z"],
])("an event from a phone clock that is 2 h %s stays in order", (_direction, at) => {
  const steps = createTimeline(JOB, [
    { status: "en_route", at, receivedAt: "2027-01-07T15:01:00Z" },
  ]);
  expect(steps.map((step) => step.status)).toEqual([
    "accepted",
    "en_route",
    "on_site",
    "cancelled",
  ]);
});
