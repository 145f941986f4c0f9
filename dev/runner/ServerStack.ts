import type { ChildProcess } from "node:child_process";

import type { Environment } from "./environment";
import { type LogLine, runPython, startPython, stopProcess } from "./processes";
import { type PushReceiver, type ReceivedPush, startPushReceiver } from "./pushReceiver";
import { waitForUrl } from "./waitUntil";

export type ProcessName = "api" | "dispatch" | "celery";

export interface ServerStackOptions {
  host: string;
  apiPort: number;
  receiverPort: number;
  environment: Environment;
  logLine: LogLine;
  onUnexpectedExit(name: ProcessName): void;
}

/** The API, the dispatch worker, the Celery worker and the push receiver. */
export class ServerStack {
  private readonly processes = new Map<ProcessName, ChildProcess>();
  private readonly environment: Environment;
  private receiver: PushReceiver | null = null;

  constructor(private readonly options: ServerStackOptions) {
    this.environment = {
      ...options.environment,
      PUSH_WEBHOOK_URL: `http://127.0.0.1:${options.receiverPort}/push`,
    };
  }

  get pushes(): ReceivedPush[] {
    return this.receiver?.pushes ?? [];
  }

  /** Runs `python -m ...args` with the stack's settings. */
  runModule(...args: string[]): Promise<void> {
    return runPython({
      name: "setup",
      args,
      environment: this.environment,
      logLine: this.options.logLine,
    });
  }

  async startStack(): Promise<void> {
    const { host, receiverPort, logLine } = this.options;
    this.receiver = await startPushReceiver({
      host,
      port: receiverPort,
      secret: this.environment.PUSH_WEBHOOK_SECRET ?? "",
      onPush({ recipientType, type, title, body }) {
        const text = title === null ? `${type} (stale, not shown)` : `${title} | ${body}`;
        logLine("push", `To the ${recipientType}: ${text}`);
      },
    });
    await Promise.all([
      this.startProcess("api"),
      this.startProcess("dispatch"),
      this.startProcess("celery"),
    ]);
  }

  async stopStack(): Promise<void> {
    await Promise.all([...this.processes.keys()].map((name) => this.stopProcess(name)));
    this.receiver?.stopReceiver();
  }

  /** For the API, resolves once it answers. */
  async startProcess(name: ProcessName): Promise<void> {
    const { apiPort, logLine, onUnexpectedExit } = this.options;
    const child = startPython({
      name,
      args: this.getArguments(name),
      environment: this.environment,
      logLine,
    });
    this.processes.set(name, child);
    child.once("close", () => {
      if (this.processes.get(name) === child) onUnexpectedExit(name);
    });
    if (name === "api") await waitForUrl(`http://127.0.0.1:${apiPort}/health`);
  }

  async stopProcess(name: ProcessName, signal?: NodeJS.Signals): Promise<void> {
    const child = this.processes.get(name);
    this.processes.delete(name);
    if (child) await stopProcess(child, signal);
  }

  private getArguments(name: ProcessName): string[] {
    const { host, apiPort } = this.options;
    const commands: Record<ProcessName, string> = {
      api: `daphne --verbosity 0 --bind ${host} --port ${apiPort} config.asgi:application`,
      dispatch: "manage run_dispatch",
      celery: "celery --app config --quiet worker --beat --concurrency 2",
    };
    return commands[name].split(" ");
  }
}
