import { buildProductionFunctions } from './lib/functionsBundle';
import { runScript } from './lib/script';

runScript(buildProductionFunctions);
