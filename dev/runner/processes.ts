import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";

import type { Environment } from "./environment";
import { PYTHON_PATH, ROOT_DIRECTORY } from "./paths";
import { assertServerPackages, MissingPackagesError, PrerequisiteError } from "./prerequisites";

const STOP_TIMEOUT_MS = 5000;

export type LogLine = (processName: string, line: string) => void;

export interface PythonCommand {
  name: string;
  /** The module to run with `python -m`, then its arguments. */
  args: string[];
  environment: Environment;
  logLine: LogLine;
}

const runningProcesses = new Set<ChildProcess>();
process.on("exit", () => runningProcesses.forEach((child) => child.kill()));

/** Ends `child` when this process exits. */
export function trackProcess(child: ChildProcess): void {
  runningProcesses.add(child);
  child.once("exit", () => runningProcesses.delete(child));
}

/** Celery's beat process outlives a worker that is killed. A detached child leads its own group. */
function killDescendants({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, "SIGKILL");
  } catch (error) {
    // Linux reports an empty group as ESRCH, and macOS a group of zombies as EPERM.
    if (!["ESRCH", "EPERM"].includes((error as NodeJS.ErrnoException).code ?? "")) throw error;
  }
}

function spawnPython({
  name,
  args,
  environment,
  logLine,
}: PythonCommand): ChildProcess & { stderr: Readable } {
  assertServerPackages();
  const child = spawn(PYTHON_PATH, ["-m", ...args], {
    cwd: ROOT_DIRECTORY,
    env: environment as NodeJS.ProcessEnv,
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  child.once("exit", () => killDescendants(child));
  createInterface({ input: child.stdout }).on("line", (line) => logLine(name, line));
  trackProcess(child);
  return child;
}

export function startPython(command: PythonCommand): ChildProcess {
  const child = spawnPython(command);
  createInterface({ input: child.stderr }).on("line", (line) =>
    command.logLine(command.name, line),
  );
  return child;
}

/** An interrupted or outdated install leaves a virtual environment that lacks a package. */
function createPythonError(errorOutput: string): PrerequisiteError {
  const packageName = /ModuleNotFoundError.*No module named '(\w+)'/.exec(errorOutput)?.[1];
  return packageName
    ? new MissingPackagesError(`no module ${packageName}`)
    : new PrerequisiteError(errorOutput);
}

/** Runs the command to its end. A failure rejects with its standard error output. */
export async function runPython(command: PythonCommand): Promise<void> {
  const child = spawnPython(command);
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, "close")]);
  if (exitCode !== 0) throw createPythonError(errorOutput.trim());
  if (errorOutput) command.logLine(command.name, errorOutput.trim());
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = "SIGTERM",
): Promise<void> {
  if (!runningProcesses.has(child)) return;
  const timer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
  if (!child.killed) child.kill(signal);
  await once(child, "exit");
  clearTimeout(timer);
}

export async function exitAfterChildren(exitCode: number): Promise<never> {
  process.exitCode ??= exitCode;
  await Promise.all([...runningProcesses].map((child) => stopProcess(child)));
  process.exit();
}
