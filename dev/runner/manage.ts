import { spawnSync } from "node:child_process";
import path from "node:path";

import { createServerEnvironment } from "./environment";
import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";

const { status, error } = spawnSync(
  PYTHON_PATH,
  [path.join(SERVER_DIRECTORY, "manage.py"), ...process.argv.slice(2)],
  { env: createServerEnvironment() as NodeJS.ProcessEnv, stdio: "inherit" },
);
if (error) console.error("The server's packages are missing. Run: poetry -C server install");
process.exit(status ?? 1);
