import type { DriverApi } from "@/api/driverApi";
import type { Device } from "@/device";
import type { Deadlines } from "@/services/deadlines";
import type { JobReconciler } from "@/services/jobs/jobReconciler";
import type { JobService } from "@/services/jobs/jobService";
import type { OutboxService } from "@/services/outbox/outboxService";
import type { Persistence } from "@/services/persistence";
import type { UnitService } from "@/services/unit/unitService";
import type { Stores } from "@/stores";

export interface ChargingDependencies {
  api: Pick<DriverApi, "listUnitJobIds" | "uploadUnitRecord">;
  deadlines: Deadlines;
  device: Pick<Device, "clock" | "createUuid" | "feedback" | "notifier" | "system">;
  jobs: Pick<JobService, "recordSessionStart" | "recordTelemetry" | "recordSessionEnd">;
  outbox: Pick<OutboxService, "onDelivered">;
  persistence: Persistence;
  reconciler: Pick<JobReconciler, "refreshJob">;
  stores: Pick<Stores, "auth" | "charge" | "job" | "unit">;
  unit: Pick<UnitService, "link" | "setChargePriority">;
}
