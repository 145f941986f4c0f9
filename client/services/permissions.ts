import type { Device } from "@/device";
import { logFailure } from "@/lib/background";
import type { PermissionKind, PermissionsStore } from "@/stores/permissionsStore";

const PERMISSION_KINDS: PermissionKind[] = ["location", "bluetooth", "notifications"];

/** Mirrors the phone's permissions. A permission that cannot be read keeps its last known value. */
export class PermissionService {
  constructor(
    private readonly device: Pick<Device, "bluetooth" | "location" | "notifier" | "system">,
    private readonly store: PermissionsStore,
  ) {}

  async refreshPermissions(): Promise<void> {
    await Promise.all(PERMISSION_KINDS.map((kind) => this.updatePermission(kind, "getPermission")));
  }

  /** Shows the system prompt if it can still appear, and resolves with whether it did. */
  async promptForPermission(kind: PermissionKind): Promise<boolean> {
    await this.updatePermission(kind, "getPermission");
    if (this.store.getState()[kind] !== "requestable") return false;
    await this.updatePermission(kind, "requestPermission");
    return true;
  }

  /** Shows the system prompt, or else opens the settings page that grants the permission. */
  async fixPermission(kind: PermissionKind): Promise<void> {
    const hasPrompted = await this.promptForPermission(kind);
    const status = this.store.getState()[kind];
    if (hasPrompted || status === "granted") return;
    await this.device.system.openSettings(status === "disabled" ? "location" : "app");
  }

  private async updatePermission(
    kind: PermissionKind,
    method: "getPermission" | "requestPermission",
  ): Promise<void> {
    const provider = kind === "notifications" ? this.device.notifier : this.device[kind];
    try {
      this.store.setState({ [kind]: await provider[method]() });
    } catch (error) {
      logFailure(`${method} for ${kind}`, error);
    }
  }
}
