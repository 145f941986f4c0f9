import type { PermissionStatus } from "@/device/permission";

/** A permission whose system prompt the driver always accepts. */
export class FakePermission<Status extends string = PermissionStatus> {
  permission: Status | PermissionStatus = "granted";

  async getPermission(): Promise<Status | PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<Status | PermissionStatus> {
    if (this.permission === "requestable") this.permission = "granted";
    return this.permission;
  }
}
