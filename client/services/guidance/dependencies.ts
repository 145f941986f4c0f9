import type { DriverApi } from "@/api/driverApi";
import type { Device } from "@/device";
import type { Scheduler } from "@/lib/scheduler";
import type { Persistence } from "@/services/persistence";
import type { Stores } from "@/stores";

export interface GuidanceDependencies {
  api: Pick<DriverApi, "getRoute">;
  deadlines: Scheduler;
  device: Pick<Device, "clock" | "speech" | "system">;
  persistence: Pick<Persistence, "openCache">;
  stores: Pick<Stores, "connection" | "guidance" | "job" | "location" | "offer" | "settings">;
}
