import { findBundleErrors } from "./bundleChecks";

const SOURCES = ["/client/index.ts", "/node_modules/library/dev/warnings.js"];

test("a production bundle at the size limit passes", () => {
  expect(findBundleErrors({ byteCount: 5_500_000, sources: SOURCES })).toEqual([]);
});

test("a bundle over the size limit fails", () => {
  expect(findBundleErrors({ byteCount: 5_500_001, sources: SOURCES })).toEqual([
    "The bundle has 5500001 bytes, over the limit of 5500000",
  ]);
});

test.each(["/dev/accounts.json", "/e2e/support/fixtures.ts", "/client/App.test.tsx"])(
  "a bundle that contains %s fails",
  (source) => {
    expect(findBundleErrors({ byteCount: 1, sources: [...SOURCES, source] })).toEqual([
      `The source map lists the development file ${source}`,
    ]);
  },
);

test("a source map with paths in another format fails", () => {
  expect(findBundleErrors({ byteCount: 1, sources: ["/home/kilovan/client/index.ts"] })).toEqual([
    "The source map does not list client/index.ts",
  ]);
});
