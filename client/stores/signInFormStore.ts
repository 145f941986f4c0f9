import { createStore, type StoreApi } from "zustand/vanilla";

/** The text typed on Sign-in and Forgot password. It is never persisted, and a successful sign-in clears it. */
export interface SignInFormState {
  email: string;
  password: string;
}

export type SignInFormStore = StoreApi<SignInFormState>;

export function createSignInFormStore(): SignInFormStore {
  return createStore<SignInFormState>(() => ({ email: "", password: "" }));
}
