import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 25;
const START_TIMEOUT_MS = 120_000;

/** Polls `getResult` in real time and returns its first truthy result. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
  timeoutMs = 30_000,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}

/** Waits until a process that is starting answers `url` with a success status. */
export async function waitForUrl(url: string): Promise<void> {
  await waitUntil(
    `${url} answers`,
    () =>
      fetch(url).then(
        (response) => response.ok,
        () => false,
      ),
    START_TIMEOUT_MS,
  );
}
