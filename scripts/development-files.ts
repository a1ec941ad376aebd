const developmentFilePattern = /(^|\/)(dev|test)\/|\.test\.[jt]sx?$/;

/** Returns the project's own development and test files among the `sources` of a source map. */
export function findDevelopmentFiles(sourcePaths: string[]): string[] {
  return sourcePaths.filter(
    (sourcePath) => !sourcePath.includes('node_modules/') && developmentFilePattern.test(sourcePath),
  );
}
