import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildProductionFunctions } from './lib/functionsBundle';
import { ROOT_DIRECTORY } from './lib/paths';
import { runProcess } from './lib/processes';
import { requireProductionModules } from './lib/productionModules';
import { runScript } from './lib/script';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function buildAppBundles(): Promise<void> {
  // Metro's cache keeps the EXPO_PUBLIC_ values that an earlier export inlined, hence --clear.
  await runProcess('expo', ['export', '--source-maps', '--clear']);
  const metadata = readJsonFile<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
    const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
    requireProductionModules(platform, '/index.ts', sources);
    const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform}: dist/${bundle} (${megabytes} MB)`);
  }
}

runScript(async () => {
  await buildProductionFunctions();
  await buildAppBundles();
});
