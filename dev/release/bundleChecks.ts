export const MAX_BUNDLE_BYTES = 5_500_000;

const DEVELOPMENT_SOURCE_PATTERN = /^\/?((dev|e2e)\/|client\/.*\.test\.tsx?$)/;
const ENTRY_POINT_PATTERN = /^\/?client\/index\.ts$/;

export interface Bundle {
  byteCount: number;
  /** The source map's `sources`: paths relative to the project root. */
  sources: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each reason not to release the bundle. */
export function findBundleErrors({ byteCount, sources }: Bundle): string[] {
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The source map lists the development file ${source}`);
  // If the format of `sources` changed, the check above would pass for any bundle.
  if (!sources.some((source) => ENTRY_POINT_PATTERN.test(source)))
    errors.push("The source map does not list client/index.ts");
  if (byteCount > MAX_BUNDLE_BYTES)
    errors.push(`The bundle has ${byteCount} bytes, over the limit of ${MAX_BUNDLE_BYTES}`);
  return errors;
}
