import type { Locator } from 'playwright-core';
import type { Phone, PhoneOptions } from '../browser/harness/phone';

export interface ScenarioContext extends Phone {
  /** Writes `<feature>-<name>-light.png` and `<feature>-<name>-dark.png`. */
  captureScreen(name: string): Promise<void>;
  /**
   * Like `captureScreen`, for the action menu that `menuButton` opens. A menu keeps the colour scheme
   * that it opened in, so it is opened and closed once per scheme.
   */
  captureMenu(name: string, menuButton: Locator): Promise<void>;
}

/** Each file in scenarios/ exports `scenarios: Scenario[]`; the file name is the feature. */
export interface Scenario extends Omit<PhoneOptions, 'size' | 'pixelRatio'> {
  name: string;
  /** Console errors or warnings that the scenario provokes on purpose. */
  expectedMessages?: RegExp[];
  run(context: ScenarioContext): Promise<void>;
}
