import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:https";
import type { AddressInfo } from "node:net";

import { createProxyServer } from "http-proxy-3";
import { generate as generateCertificate } from "selfsigned";

import { startTestServer, type TestServer } from "../../dev/testing/startTestServer";
import type { Credentials } from "./AdminSite";

/**
 * Starts the server as an operator would: behind a TLS proxy, with an empty database and one
 * superuser. UNIT_TOKEN_SIGNING_KEY keeps its development value, because the simulated units have
 * its public key built in.
 */
export async function startProductionServer(superuser: Credentials): Promise<TestServer> {
  const certificate = await generateCertificate([{ name: "commonName", value: "127.0.0.1" }], {
    algorithm: "sha256",
  });
  const tlsServer = createServer({ key: certificate.private, cert: certificate.cert });
  await once(tlsServer.listen(0, "127.0.0.1").unref(), "listening");
  const publicUrl = `https://127.0.0.1:${(tlsServer.address() as AddressInfo).port}`;

  const server = await startTestServer({
    isSeeded: false,
    environment: {
      ALLOWED_HOSTS: undefined,
      DEBUG: undefined,
      REQUIRE_HTTPS: undefined,
      ROAD_DATA_DIRECTORY: undefined,
      CORS_ALLOWED_ORIGINS: process.env.WEB_APP_URL,
      DJANGO_SUPERUSER_PASSWORD: superuser.password,
      PUBLIC_URL: publicUrl,
      PUSH_WEBHOOK_SECRET: `whsec_${randomBytes(32).toString("base64")}`,
      SECRET_KEY: randomBytes(48).toString("base64url"),
      TRUSTED_PROXY_COUNT: "1",
    },
  });

  const proxy = createProxyServer({ target: server.apiUrl, xfwd: true });
  proxy.on("error", (error, _request, connection) => connection.destroy(error));
  tlsServer.on("request", (request, response) => proxy.web(request, response));
  tlsServer.on("upgrade", (request, socket, head) => proxy.ws(request, socket, head));

  async function stopServer(): Promise<void> {
    tlsServer.close().closeAllConnections();
    await server.stopServer();
  }

  try {
    await server.stack.runModule("manage", "check", "--deploy", "--fail-level", "WARNING");
    await server.stack.runModule(
      "manage",
      "createsuperuser",
      "--noinput",
      "--email",
      superuser.email,
    );
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { ...server, apiUrl: publicUrl, stopServer };
}
