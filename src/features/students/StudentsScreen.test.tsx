import { screen } from '@testing-library/react-native';
import { chooseMenuItem, openTab, pressControl, typeText } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { createFullStudio, UPGRADE_PROMPT } from '../../../test/app/studentDrivers';
import { EXPIRED_PLAN, PAID_PLAN } from '../../../test/builders/plans';
import { TestStudio } from '../../../test/builders/testStudio';

async function openRoster(studio = createRosterStudio()) {
  const app = await renderApp({ studio });
  await openTab('Students');
  return app;
}

function createRosterStudio() {
  return new TestStudio()
    .addStudent()
    .addStudent({
      id: 'zoe',
      firstName: 'Zoë',
      lastName: 'Müller',
      parentName: 'Jürgen',
      slots: [],
    })
    .addStudent({ id: 'ben', firstName: 'Ben', lastName: 'Walsh', status: 'archived' });
}

it('shows each active student’s lesson time and amount due', async () => {
  await openRoster();
  expect(
    await screen.findByLabelText(/^Mia Chen, Piano · Tue\s4:00\sPM, \$200 due$/),
  ).toBeVisible();
  expect(screen.getByLabelText('Zoë Müller, Piano')).toBeVisible();
  expect(screen.queryByLabelText(/^Ben Walsh/)).toBeNull();
});

it('lists archived students under their own count', async () => {
  await openRoster();
  await pressControl('Archived · 1');
  expect(screen.getByLabelText(/^Ben Walsh/)).toBeVisible();
  expect(screen.getByLabelText('Active · 2')).not.toBeChecked();
});

it('filters the list as the teacher types', async () => {
  await openRoster();
  await typeText('Search students', 'JURGEN');
  expect(screen.getByLabelText(/^Zoë Müller/)).toBeVisible();
  expect(screen.queryByLabelText(/^Mia Chen, Piano/)).toBeNull();
});

it('leads from a search without results to the archived matches', async () => {
  await openRoster();
  await typeText('Search students', 'walsh');
  expect(screen.getByText('No active student matches')).toBeVisible();
  await pressControl('Show archived matches');
  expect(screen.getByLabelText(/^Ben Walsh/)).toBeVisible();
});

it('mounts only the first rows of 100 students', async () => {
  const studio = new TestStudio(PAID_PLAN);
  for (let index = 0; index < 100; index += 1) studio.addStudent({ id: `s${index}`, slots: [] });
  await openRoster(studio);
  expect(screen.getAllByLabelText('Mia Chen, Piano').length).toBeLessThan(30);
});

it('exports the students from the menu', async () => {
  const { device } = await openRoster();
  await chooseMenuItem('More actions', 'Export students');
  expect(device.sharing.sharedFiles[0]?.text).toContain('Müller');
});

it('leads from the upgrade prompt to the subscription', async () => {
  await openRoster(createFullStudio());
  await pressControl('Add student');
  await pressControl('See plans');
  expect(
    screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'Subscription'),
  ).not.toEqual([]);
});

it('blocks adding past five once the plan has expired', async () => {
  const studio = new TestStudio(EXPIRED_PLAN);
  for (let index = 0; index < 7; index += 1) studio.addStudent({ id: `s${index}`, slots: [] });
  await openRoster(studio);
  await pressControl('Add student');
  expect(screen.getByText(UPGRADE_PROMPT)).toBeOnTheScreen();
});
