/** `requestable`: the system prompt can still appear. `denied`: only system settings can grant it. */
export type PermissionStatus = "granted" | "requestable" | "denied";
