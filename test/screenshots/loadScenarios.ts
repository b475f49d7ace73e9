import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

export interface FeatureScenario {
  feature: string;
  scenario: Scenario;
}

function loadFeature(feature: string): FeatureScenario[] {
  const exports: { scenarios: Scenario[] } = createRequire(__filename)(
    path.join(SCENARIO_DIRECTORY, `${feature}.ts`),
  );
  return exports.scenarios.map((scenario) => ({ feature, scenario }));
}

/** Each filter is `feature` or `feature/part of a name`. No filter selects every scenario. */
export function loadScenarios(filters: string[]): FeatureScenario[] {
  const features = readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);
  if (filters.length === 0) return features.flatMap(loadFeature);
  return filters.flatMap((filter) => {
    const [selectedFeature, namePart = ''] = filter.split('/');
    return features
      .filter((feature) => feature === selectedFeature)
      .flatMap(loadFeature)
      .filter(({ scenario }) => scenario.name.includes(namePart));
  });
}
