import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
/** Holds generated road data, queues and web builds. It can be deleted at any time. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".data");
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === "win32" ? ".venv/Scripts/python.exe" : ".venv/bin/python",
);
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
