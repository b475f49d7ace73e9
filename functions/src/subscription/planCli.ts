import { initializeApp } from 'firebase-admin/app';
import { runPlanCommand } from './planCommand';

initializeApp();

runPlanCommand(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
