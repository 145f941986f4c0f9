import { spawnSync } from "node:child_process";
import path from "node:path";

import { createServerEnvironment } from "./environment";
import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";
import { assertServerPackages, runCommand } from "./prerequisites";

runCommand(async () => {
  assertServerPackages();
  const { status } = spawnSync(
    PYTHON_PATH,
    [path.join(SERVER_DIRECTORY, "manage.py"), ...process.argv.slice(2)],
    { env: createServerEnvironment() as NodeJS.ProcessEnv, stdio: "inherit" },
  );
  process.exit(status ?? 1);
});
