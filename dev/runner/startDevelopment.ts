import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs, styleText } from "node:util";

import accounts from "../accounts.json";
import { createServerEnvironment, EXPO_ENVIRONMENT } from "./environment";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "./paths";
import { assertPortIsFree, PrerequisiteError, runCommand } from "./prerequisites";
import { exitAfterChildren, trackProcess } from "./processes";
import { ServerStack } from "./ServerStack";
import { waitForUrl } from "./waitUntil";

const API_PORT = Number(process.env.API_PORT ?? 8000);
const RECEIVER_PORT = Number(process.env.RECEIVER_PORT ?? API_PORT + 1);
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal)?.address;
  if (!address) throw new PrerequisiteError("--phone needs a network. Join the phone's Wi-Fi.");
  return address;
}

function printAddresses(hostname: string): void {
  const logins = Object.entries({ ...accounts.drivers, dispatcher: accounts.dispatcher });
  const rows = [
    ["App", `http://${hostname}:${APP_PORT}`],
    ["API", `http://${hostname}:${API_PORT}`],
    ["Admin", `http://${hostname}:${API_PORT}/admin/`],
    ["", ""],
    ...logins.map(([key, { email, password }]) => [key, `${email.padEnd(26)}${password}`]),
    ["customerApiKey", accounts.customerApiKey],
  ];
  const lines = rows.map(([label, value]) => `  ${label.padEnd(16)}${value}`);
  console.log(`\nKilovan is running. Ctrl-C stops it.\n\n${lines.join("\n")}\n`);
  console.log("The first load of the app bundles it, which can take a minute.\n");
}

function parsePhoneFlag(): boolean {
  try {
    return parseArgs({ options: { phone: { type: "boolean" } } }).values.phone ?? false;
  } catch (error) {
    throw new PrerequisiteError(`${(error as Error).message}. Usage: npm run dev [-- --phone]`);
  }
}

async function main(): Promise<void> {
  const isServingPhone = parsePhoneFlag();
  const hostname = isServingPhone ? findLanAddress() : "localhost";
  const hostnames = [...new Set([hostname, "localhost", "127.0.0.1"])];
  await assertPortIsFree(API_PORT, "API_PORT");
  await assertPortIsFree(RECEIVER_PORT, "RECEIVER_PORT");
  await assertPortIsFree(APP_PORT, "APP_PORT");

  const stack = new ServerStack({
    host: isServingPhone ? "0.0.0.0" : "127.0.0.1",
    apiPort: API_PORT,
    receiverPort: RECEIVER_PORT,
    environment: createServerEnvironment({
      PUBLIC_URL: `http://${hostname}:${API_PORT}`,
      ALLOWED_HOSTS: hostnames.join(","),
      CORS_ALLOWED_ORIGINS: hostnames.map((name) => `http://${name}:${APP_PORT}`).join(","),
    }),
    logLine: (name, line) => console.log(`${styleText("dim", name.padEnd(8))} ${line}`),
    onUnexpectedExit: () => void exitAfterChildren(1),
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void exitAfterChildren(0));
  }

  await stack.runModule("dev.runner.database", "create");
  await stack.runModule("dev.seed");
  await stack.startStack();

  const expo = spawn(
    process.execPath,
    [
      EXPO_CLI_PATH,
      "start",
      "dev",
      "--dev-client",
      "--port",
      String(APP_PORT),
      isServingPhone ? "--lan" : "--localhost",
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: "inherit",
      env: {
        ...EXPO_ENVIRONMENT,
        // Headless Expo prints no QR code.
        ...(isServingPhone && { EXPO_UNSTABLE_HEADLESS: "0" }),
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
        EXPO_PUBLIC_API_URL: `http://${hostname}:${API_PORT}`,
        EXPO_PUBLIC_RECEIVER_URL: `http://${hostname}:${RECEIVER_PORT}`,
      },
    },
  );
  trackProcess(expo);
  // Unless it is headless, Expo reads Ctrl-C as a key, so no other process gets the signal.
  expo.once("exit", (exitCode) => void exitAfterChildren(exitCode ?? 0));
  await waitForUrl(`http://localhost:${APP_PORT}/status`);
  printAddresses(hostname);
}

runCommand(main);
