import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { Webhook } from "standardwebhooks";

export interface ReceivedPush {
  id: string;
  type: string;
  recipientType: "customer" | "driver";
  recipient: string;
  /** Null, like `body`, if the message is stale. */
  title: string | null;
  body: string | null;
  data: Record<string, unknown>;
}

export interface PushReceiver {
  /** Verified messages in order of arrival, each once. */
  pushes: ReceivedPush[];
  stopReceiver(): void;
}

interface PushReceiverOptions {
  host: string;
  port: number;
  secret: string;
  onPush(push: ReceivedPush): void;
}

const LISTED_PUSH_COUNT = 50;

/** Stands in for the operator's push service. POST takes a signed webhook; GET lists the latest. */
export async function startPushReceiver({
  host,
  port,
  secret,
  onPush,
}: PushReceiverOptions): Promise<PushReceiver> {
  const webhook = new Webhook(secret);
  const pushes: ReceivedPush[] = [];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== "POST") {
      response.writeHead(200, {
        "Content-Type": "application/json",
        "Access-Control-Allow-Origin": "*",
      });
      response.end(JSON.stringify(pushes.slice(-LISTED_PUSH_COUNT)));
      return;
    }
    const push = webhook.verify(
      await text(request),
      request.headers as Record<string, string>,
    ) as ReceivedPush;
    if (!pushes.some(({ id }) => id === push.id)) {
      pushes.push(push);
      onPush(push);
    }
    response.writeHead(204).end();
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => {
      response.writeHead(401, { "Content-Type": "text/plain" }).end(error.message);
    });
  });
  await once(server.listen(port, host), "listening");
  return {
    pushes,
    stopReceiver() {
      server.close();
      server.closeAllConnections();
    },
  };
}
