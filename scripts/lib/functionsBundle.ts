import { build, type BuildOptions } from 'esbuild';
import functionsManifest from '../../functions/package.json';
import { ROOT_DIRECTORY } from './paths';
import { requireProductionModules } from './productionModules';

const ENTRY_POINTS = {
  production: { entryPoints: ['functions/src/index.ts'], outfile: 'functions/lib/index.js' },
  dev: { entryPoints: ['dev/functions/index.ts'], outfile: 'dev/functions/lib/index.js' },
};

/**
 * Firebase uploads only the functions directory, so `domain` and its dependency zod are bundled.
 * The dependencies in functions/package.json stay external and are installed at deployment.
 */
export function getFunctionsBuildOptions(entry: keyof typeof ENTRY_POINTS): BuildOptions {
  return {
    ...ENTRY_POINTS[entry],
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsManifest.dependencies),
    logLevel: 'warning',
  };
}

export async function buildProductionFunctions(): Promise<void> {
  const { metafile } = await build({ ...getFunctionsBuildOptions('production'), metafile: true });
  requireProductionModules('functions', 'functions/src/index.ts', Object.keys(metafile.inputs));
  console.log(`functions: ${ENTRY_POINTS.production.outfile}`);
}
