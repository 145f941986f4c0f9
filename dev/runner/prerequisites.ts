import { existsSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";

import { PYTHON_PATH } from "./paths";

/** Its message is one line that names the fix. */
export class PrerequisiteError extends Error {}

export class MissingPackagesError extends PrerequisiteError {
  constructor(detail: string) {
    super(`The server's packages are missing (${detail}). Run: poetry -C server install`);
  }
}

export function assertServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) throw new MissingPackagesError("no server/.venv");
}

/** Binds and releases a loopback port, and returns its number. Port 0 selects a free one. */
export function probePort(port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once("error", reject);
    server.listen(port, "127.0.0.1", () => {
      const boundPort = (server.address() as AddressInfo).port;
      server.close(() => resolve(boundPort));
    });
  });
}

/** `variableName` is the environment variable that selects `port`. */
export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  try {
    await probePort(port);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new PrerequisiteError(
      code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that listens on it, or change ${variableName}.`
        : `${variableName} is not usable (${code}). Set it to a port from 1024 to 65534.`,
    );
  }
}

/** Runs a command's main function, and prints a missing prerequisite without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
}
