import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { openPhone, type PhoneSize } from '../browser/harness/phone';
import { listUnnamedControls } from './accessibleNames';
import type { Scenario } from './scenario';
import { scaleText } from './textScale';

const FRAME_INTERVAL_MS = 120;
/** A spinner or a countdown never settles. */
const MAX_FRAME_COUNT = 8;

export interface CaptureOptions {
  outputDirectory: string;
  size: PhoneSize;
  textScale: number;
}

export interface ScenarioResult {
  fileNames: string[];
  routeNames: string[];
  problems: string[];
}

/** Returns a screenshot once two consecutive frames are equal, which means animations have ended. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

export async function runScenario(
  browser: Browser,
  feature: string,
  scenario: Scenario,
  { outputDirectory, size, textScale }: CaptureOptions,
): Promise<ScenarioResult> {
  const result: ScenarioResult = { fileNames: [], routeNames: [], problems: [] };
  const phone = await openPhone(browser, { ...scenario, size });
  const { page } = phone;

  async function writeScreenshot(name: string): Promise<void> {
    const fileName = `${feature}-${name}.png`;
    const restoreText = textScale === 1 ? null : await scaleText(page, textScale);
    await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
    await restoreText?.();
    result.fileNames.push(fileName);
  }

  async function capture(name: string): Promise<void> {
    await page.evaluate(async () => void (await document.fonts.ready));
    await writeScreenshot(`${name}-light`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await writeScreenshot(`${name}-dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    // React Navigation sets the document title to the name of the focused route.
    result.routeNames.push(await page.title());
    const unnamedControls = await listUnnamedControls(page);
    result.problems.push(...unnamedControls.map((control) => `${name}: ${control}`));
  }

  try {
    await scenario.run({ ...phone, capture });
  } catch (error) {
    result.problems.push(error instanceof Error ? (error.stack ?? error.message) : String(error));
    await writeScreenshot(`${scenario.name.replace(/\W+/g, '-')}-failure`);
  } finally {
    await page.context().close();
  }
  const { expectedMessages = [] } = scenario;
  result.problems.push(
    ...new Set(
      phone.consoleProblems.filter(
        (problem) => !expectedMessages.some((pattern) => pattern.test(problem)),
      ),
    ),
  );
  return result;
}
