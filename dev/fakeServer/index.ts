export { FakeServer } from "./FakeServer";
export type { AccountKey } from "./FakeStore";
export { createJob, VAN_POSITION, VEHICLE_POSITION } from "./fixtures";
