const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// This directory is the project root, so Metro would not see the app's files without these.
config.watchFolders = ["assets", "client", "node_modules"].map((directory) =>
  path.resolve(__dirname, "..", directory),
);

module.exports = config;
