import type { PushGateway } from "@/device/push";
import { Emitter } from "@/lib/emitter";

export class FakePushGateway implements PushGateway {
  /** Null simulates a refused or missing token. */
  token: string | null = "fake-push-token";
  private readonly messages = new Emitter<unknown>();
  readonly onMessage = this.messages.subscribe;

  async register(): Promise<string | null> {
    return this.token;
  }

  /** Delivers a script of data payloads, in order. */
  emitMessages(...script: unknown[]): void {
    for (const data of script) this.messages.emit(data);
  }
}
