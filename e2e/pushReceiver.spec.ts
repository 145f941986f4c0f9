import { randomBytes } from "node:crypto";

import { expect, test } from "@playwright/test";
import { Webhook } from "standardwebhooks";

import accounts from "../dev/accounts.json";
import { probePort } from "../dev/runner/prerequisites";
import { type PushReceiver, startPushReceiver } from "../dev/runner/pushReceiver";

const PUSH = { id: "message-1", title: "Charging has started" };

let port: number;
let receiver: PushReceiver;

function postPush(secret: string): Promise<Response> {
  const body = JSON.stringify(PUSH);
  const sentAt = new Date();
  return fetch(`http://127.0.0.1:${port}/push`, {
    method: "POST",
    body,
    headers: {
      "webhook-id": PUSH.id,
      "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
      "webhook-signature": new Webhook(secret).sign(PUSH.id, sentAt, body),
    },
  });
}

test.beforeEach(async () => {
  port = await probePort(0);
  receiver = await startPushReceiver({
    host: "127.0.0.1",
    port,
    secret: accounts.pushWebhookSecret,
    onPush: () => undefined,
  });
});

test.afterEach(() => receiver.stopReceiver());

test("the receiver stores a message signed with its secret", async () => {
  const response = await postPush(accounts.pushWebhookSecret);

  expect(response.status).toBe(204);
  expect(receiver.pushes).toEqual([PUSH]);
});

test("the receiver refuses a message signed with another secret", async () => {
  const response = await postPush(`whsec_${randomBytes(32).toString("base64")}`);

  expect(response.status).toBe(401);
  expect(receiver.pushes).toEqual([]);
});
