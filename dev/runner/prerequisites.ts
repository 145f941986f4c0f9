import { existsSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";

import { PYTHON_PATH } from "./paths";

/** Its message is one line that names the fix. */
export class PrerequisiteError extends Error {}

export function assertServerPackages(): void {
  if (existsSync(PYTHON_PATH)) return;
  throw new PrerequisiteError("The server's packages are missing. Run: poetry -C server install");
}

/** Binds and releases a loopback port, and returns its number. Port 0 selects a free one. */
export function probePort(port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once("error", () =>
      reject(new PrerequisiteError(`Port ${port} is in use. Stop the program that listens on it.`)),
    );
    server.listen(port, "127.0.0.1", () => {
      const boundPort = (server.address() as AddressInfo).port;
      server.close(() => resolve(boundPort));
    });
  });
}

/** Runs a command's main function, and prints a missing prerequisite without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
}
