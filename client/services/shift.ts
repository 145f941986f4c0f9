import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import { logFailure } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import type { Stores } from "@/stores";
import type { ShiftBlocker } from "@/stores/shiftStore";
import { watchStore } from "@/stores/watchStore";

import type { AuthService } from "./auth/authService";
import type { PermissionService } from "./permissions";

interface Dependencies {
  api: DriverApi;
  auth: AuthService;
  permissions: PermissionService;
  stores: Pick<Stores, "auth" | "connection" | "permissions" | "shift">;
}

/** The server owns the shift state. No method rejects: the shift store has the outcome. */
export class ShiftService {
  constructor(private readonly dependencies: Dependencies) {}

  subscribeToEvents(): Unsubscribe[] {
    const { auth, connection, permissions, shift } = this.dependencies.stores;
    const updateBlocker = (): void => {
      if (shift.getState().blocker) shift.setState({ blocker: this.findBlocker() });
    };
    return [
      watchStore(
        auth,
        (state) => state.driver?.id,
        () => shift.setState(shift.getInitialState()),
      ),
      watchStore(
        auth,
        (state) => Boolean(state.driver?.onShift) && state.pendingSignOutReason === null,
        (isOnShift) => shift.setState({ isOnShift, blocker: null, error: null }),
      ),
      watchStore(auth, (state) => state.driver?.unit?.id, updateBlocker),
      watchStore(permissions, (state) => state.location, updateBlocker),
      connection.subscribe(({ status }) => {
        if (status === "online" && shift.getState().error?.status === null)
          shift.setState({ error: null });
      }),
    ];
  }

  /** Prompts for the location and notification permissions if the system still allows it. */
  startShift(): Promise<void> {
    const { api, auth, permissions, stores } = this.dependencies;
    return this.changeShift(async () => {
      if (this.findBlocker() !== "no_unit") await permissions.promptForPermission("location");
      const blocker = this.findBlocker();
      if (blocker) return stores.shift.setState({ blocker });
      await permissions.promptForPermission("notifications");
      auth.setDriver(await api.setShift(true));
    });
  }

  endShift(): Promise<void> {
    const { api, auth } = this.dependencies;
    return this.changeShift(async () => auth.setDriver(await api.setShift(false)));
  }

  private findBlocker(): ShiftBlocker | null {
    const { auth, permissions } = this.dependencies.stores;
    if (!auth.getState().driver?.unit) return "no_unit";
    return permissions.getState().location === "granted" ? null : "location";
  }

  private async changeShift(operation: () => Promise<void>): Promise<void> {
    const { auth, stores } = this.dependencies;
    if (stores.shift.getState().isChanging) return;
    stores.shift.setState({ isChanging: true, blocker: null, error: null });
    try {
      await operation();
    } catch (error) {
      if (!(error instanceof ApiError)) return logFailure("Changing the shift", error);
      stores.shift.setState(error.code === "unit_required" ? { blocker: "no_unit" } : { error });
      // The server may have applied the change, or the cached driver may be stale.
      void auth.refreshDriver();
    } finally {
      stores.shift.setState({ isChanging: false });
    }
  }
}
