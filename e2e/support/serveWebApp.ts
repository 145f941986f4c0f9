import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { EXPO_ENVIRONMENT } from "../../dev/runner/environment";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "../../dev/runner/paths";

/** Builds and serves the dev entry point, unless WEB_APP_URL names one that is already served. */
export default async function serveWebApp(): Promise<(() => void) | undefined> {
  if (process.env.WEB_APP_URL) return;
  execFileSync(process.execPath, [EXPO_CLI_PATH, "export", "dev", "--platform", "web"], {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, "dev/dist")));
  await once(server.listen(0, "127.0.0.1"), "listening");
  process.env.WEB_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
