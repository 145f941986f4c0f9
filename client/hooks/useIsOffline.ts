import { useAppStore } from "./useAppStore";

export function useIsOffline(): boolean {
  return useAppStore("connection", (state) => state.status === "offline");
}
