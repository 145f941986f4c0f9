import type { PushGateway } from "../push";

/** Kilovan has no push vendor. Offers arrive on the socket and raise a local notification. */
export const nullPushGateway: PushGateway = {
  register: async () => null,
  onMessage: () => () => undefined,
};
