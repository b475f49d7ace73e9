import { screen } from '@testing-library/react-native';
import { chooseMenuItem, openTab } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

async function renderStudents() {
  const app = await renderApp({ studio: new TestStudio().addStudent() });
  await openTab('Students');
  return app;
}

it('shares the students as a CSV file', async () => {
  const { device } = await renderStudents();
  await chooseMenuItem('More actions', 'Export students');
  expect(device.sharing.sharedFiles).toMatchObject([
    { mimeType: 'text/csv', text: expect.stringContaining('Mia,Chen,Piano') },
  ]);
});

it('shows a toast when the file cannot be stored', async () => {
  const { device } = await renderStudents();
  jest.spyOn(device.mediaStore, 'put').mockRejectedValue(new Error('ENOSPC'));
  await chooseMenuItem('More actions', 'Export students');
  expect(await screen.findByText(/file couldn’t be shared/)).toBeOnTheScreen();
});
