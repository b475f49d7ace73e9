import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { getAdminEnvironment } from '../dev/emulators';
import { launchChromium } from '../test/browser/harness/chromium';
import { PHONE_SIZES, type PhoneSize } from '../test/browser/harness/phone';
import { loadScenarios, type FeatureScenario } from '../test/screenshots/loadScenarios';
import { runScenario } from '../test/screenshots/runScenario';
import type { CaptureOptions, ScenarioResult } from '../test/screenshots/runScenario';
import { addCleanup, runScript, ScriptError } from './lib/script';
import { isTestStackRunning, startTestStack } from './lib/testStack';

const MAX_PROBLEM_LENGTH = 1500;
/** Scenarios share no account, and each spends much of its time waiting. */
const CONCURRENT_SCENARIO_COUNT = 3;

function isPhoneSize(value: string): value is PhoneSize {
  return value in PHONE_SIZES;
}

function parsePositiveNumber(optionName: string, text: string): number {
  const value = Number(text);
  if (!(value > 0)) throw new ScriptError(`--${optionName} must be a positive number.`);
  return value;
}

/**
 * Usage: npm run screenshots -- [feature[/name]...] [--size WxH] [--text-scale N]
 * [--pixel-ratio N] [--output DIR]
 */
function parseArguments(): { filters: string[]; options: CaptureOptions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: '390x844' },
      'text-scale': { type: 'string', default: '1' },
      'pixel-ratio': { type: 'string', default: '2' },
      output: { type: 'string', default: 'screenshots' },
    },
  });
  const { size, output } = values;
  const textScale = parsePositiveNumber('text-scale', values['text-scale']);
  const pixelRatio = parsePositiveNumber('pixel-ratio', values['pixel-ratio']);
  if (!isPhoneSize(size)) {
    throw new ScriptError(`--size must be one of ${Object.keys(PHONE_SIZES).join(', ')}.`);
  }
  return {
    filters: positionals,
    options: { size, pixelRatio, textScale, outputDirectory: path.resolve(output) },
  };
}

async function runAndReportScenario(
  browser: Browser,
  { feature, scenario }: FeatureScenario,
  options: CaptureOptions,
): Promise<ScenarioResult> {
  const result = await runScenario(browser, feature, scenario, options).catch(
    (error: unknown): ScenarioResult => ({
      fileNames: [],
      routeNames: [],
      problems: [String(error)],
    }),
  );
  console.log(`${result.problems.length === 0 ? 'PASS' : 'FAIL'} ${feature}/${scenario.name}`);
  if (result.fileNames.length > 0) console.log(`  ${result.fileNames.join(' ')}`);
  for (const problem of result.problems) console.log(`  ${problem.slice(0, MAX_PROBLEM_LENGTH)}`);
  return result;
}

async function runScenarios(
  browser: Browser,
  scenarios: FeatureScenario[],
  options: CaptureOptions,
): Promise<ScenarioResult[]> {
  const results: ScenarioResult[] = [];
  // The workers share one iterator, so each scenario runs once.
  const pendingScenarios = scenarios.values();
  async function runWorker(): Promise<void> {
    for (const scenario of pendingScenarios) {
      results.push(await runAndReportScenario(browser, scenario, options));
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_SCENARIO_COUNT }, runWorker));
  return results;
}

async function requireEveryRoute(results: ScenarioResult[]): Promise<void> {
  // Loading the TypeScript compiler takes a second, which a filtered run does not need.
  const { listRouteNames } = await import('../test/screenshots/routes');
  const capturedRoutes = new Set(results.flatMap(({ routeNames }) => routeNames));
  const missingRoutes = listRouteNames().filter((routeName) => !capturedRoutes.has(routeName));
  if (missingRoutes.length > 0) {
    throw new ScriptError(`Routes without a screenshot: ${missingRoutes.join(', ')}`);
  }
}

runScript(async () => {
  const { filters, options } = parseArguments();
  Object.assign(process.env, getAdminEnvironment('test'));
  const scenarios = loadScenarios(filters);
  if (scenarios.length === 0) throw new ScriptError(`No scenario matches ${filters.join(', ')}.`);

  const browser = await launchChromium();
  if (!(await isTestStackRunning())) await startTestStack();
  addCleanup(() => browser.close());
  mkdirSync(options.outputDirectory, { recursive: true });

  const results = await runScenarios(browser, scenarios, options);
  console.log(`Screenshots are in ${options.outputDirectory}`);

  if (filters.length === 0) await requireEveryRoute(results);
  const failureCount = results.filter(({ problems }) => problems.length > 0).length;
  if (failureCount > 0)
    throw new ScriptError(`${failureCount} of ${results.length} scenarios failed.`);
});
