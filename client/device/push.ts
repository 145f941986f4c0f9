import type { Unsubscribe } from "@/lib/emitter";

export interface PushGateway {
  /** Resolves with the phone's push token, or null if there is none. */
  register(): Promise<string | null>;
  /** `data` is the message's unvalidated data payload. */
  onMessage(listener: (data: unknown) => void): Unsubscribe;
}
