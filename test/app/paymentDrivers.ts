import { openTab, pressControl } from './drivers';
import { renderApp } from './renderApp';
import type { TestStudio } from '../builders/testStudio';

/** Renders the app on the in-memory back end and opens the Payments tab. */
export async function renderPayments(studio: TestStudio) {
  const app = await renderApp({ studio });
  await openTab('Payments');
  return app;
}

export async function chooseStudent(name: string) {
  await pressControl('Student');
  await pressControl(new RegExp(`^${name},`));
}
