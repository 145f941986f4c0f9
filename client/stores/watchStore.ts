import type { StoreApi } from "zustand/vanilla";

import type { Unsubscribe } from "@/lib/emitter";

/** Calls `listener` each time the result of `selectValue` changes. */
export function watchStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (Object.is(value, previousValue)) return;
    previousValue = value;
    listener(value);
  });
}
