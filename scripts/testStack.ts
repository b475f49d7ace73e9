import { runScript, waitForInterrupt } from './lib/script';
import { startTestStack } from './lib/testStack';

runScript(async () => {
  await startTestStack();
  console.log('Ready for `npx jest PATH` and `npm run screenshots`. Press Ctrl-C to stop.');
  await waitForInterrupt();
});
