import { ScriptError } from './script';

const DEVELOPMENT_MODULE = /^\/?(dev|test|scripts|benchmarks)\/|\.test\.tsx?$/;

/**
 * Throws if the bundle holds development code. `modulePaths` are relative to the repository root,
 * with or without a leading slash. `entryPath` must be among them, which confirms that format.
 */
export function requireProductionModules(
  bundleName: string,
  entryPath: string,
  modulePaths: string[],
): void {
  if (!modulePaths.includes(entryPath)) {
    throw new ScriptError(`The module list of the ${bundleName} bundle lacks ${entryPath}.`);
  }
  const developmentPaths = modulePaths.filter(
    (modulePath) => !modulePath.includes('node_modules/') && DEVELOPMENT_MODULE.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new ScriptError(
      `The ${bundleName} bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
}
