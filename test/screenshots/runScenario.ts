import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';
import { openPhone, type PhoneSize } from '../browser/harness/phone';
import { listUnnamedControls } from './accessibleNames';
import { listClippedText } from './clippedText';
import type { Scenario } from './scenario';

/** Light comes last, so that a scenario continues in it. */
const COLOR_SCHEMES = ['dark', 'light'] as const;
const FRAME_INTERVAL_MS = 120;
/** A spinner or a countdown never settles. */
const MAX_FRAME_COUNT = 8;

export interface CaptureOptions {
  outputDirectory: string;
  size: PhoneSize;
  pixelRatio: number;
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
  { outputDirectory, size, pixelRatio, textScale }: CaptureOptions,
): Promise<ScenarioResult> {
  const result: ScenarioResult = { fileNames: [], routeNames: [], problems: [] };
  const query = { ...scenario.query, fontScale: String(textScale) };
  const phone = await openPhone(browser, { ...scenario, size, pixelRatio, query });
  const { page } = phone;

  async function writeScreenshot(name: string): Promise<void> {
    const fileName = `${feature}-${name}.png`;
    await page.evaluate(async () => void (await document.fonts.ready));
    await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
    result.fileNames.push(fileName);
  }

  async function inspectScreen(name: string): Promise<void> {
    // React Navigation sets the document title to the name of the focused route.
    result.routeNames.push(await page.title());
    const problems = [...(await listUnnamedControls(page)), ...(await listClippedText(page))];
    result.problems.push(...problems.map((problem) => `${name}: ${problem}`));
  }

  async function captureScreen(name: string): Promise<void> {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await writeScreenshot(`${name}-${colorScheme}`);
    }
    await inspectScreen(name);
  }

  async function captureMenu(name: string, menuButton: Locator): Promise<void> {
    const cancelButton = page.getByRole('button', { name: 'Cancel', exact: true });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await menuButton.click();
      await cancelButton.waitFor();
      await writeScreenshot(`${name}-${colorScheme}`);
      await inspectScreen(name);
      await cancelButton.click();
      await cancelButton.waitFor({ state: 'detached' });
    }
  }

  try {
    await scenario.run({ ...phone, captureScreen, captureMenu });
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
