import { NODE_GLOBALS } from './saveNodeGlobals';

for (const [name, value] of Object.entries(NODE_GLOBALS)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
