import { type ExtractState, type StoreApi, useStore } from "zustand";

import type { Stores } from "@/stores";

import { useServices } from "./useServices";

type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Re-renders when the result of `selector` changes. Wrap a selector that builds an object in zustand's `useShallow`. */
export function useAppStore<Name extends keyof StoreStates, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof StoreStates]: StoreApi<StoreStates[Key]> } = useServices().stores;
  const store: StoreApi<StoreStates[Name]> = stores[name];
  return useStore(store, selector);
}
