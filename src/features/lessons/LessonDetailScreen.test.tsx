import { screen } from '@testing-library/react-native';
import { archiveStudent } from '../../../domain/edits/archiveCommands';
import { cancelOccurrence, moveOccurrence } from '../../../domain/edits/lessonCommands';
import { openRoute, pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio } from '../../../test/builders/testStudio';

const occurrenceId = new TestStudio().addStudent().getLesson('2027-03-16').id;

async function renderDetail(studio = new TestStudio().addStudent()) {
  const app = await renderApp({ studio });
  await openRoute('LessonDetail', { occurrenceId });
  return app;
}

function createRolledOverStudio() {
  const studio = new TestStudio().addStudent();
  studio.applyEdits(cancelOccurrence(studio.getLesson('2027-03-16'), 'rollover'));
  return studio;
}

it('clears attendance on a second press', async () => {
  await renderDetail();
  await pressControl('Attended');
  expect(screen.getByLabelText('Attended')).toBeSelected();
  await pressControl('Attended');
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
});

it('says when the lesson is not on the schedule', async () => {
  await renderDetail(new TestStudio());
  expect(screen.getByText('This lesson no longer exists')).toBeOnTheScreen();
});

describe('cancelling', () => {
  it('saves nothing without a choice', async () => {
    await renderDetail();
    await pressControl('Cancel lesson');
    await pressControl('Keep lesson');
    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });

  it('offers no rollover for a free lesson', async () => {
    await renderDetail(new TestStudio().addStudent({ ratePerLesson: 0 }));
    await pressControl('Cancel lesson');
    expect(screen.queryByText('Roll fee over')).not.toBeOnTheScreen();
    await pressControl('Cancel this lesson');
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('offers moving instead', async () => {
    await renderDetail();
    await pressControl('Cancel lesson');
    await pressControl('Move it instead');
    expect(screen.getByText('Move lesson')).toBeOnTheScreen();
  });

  it('switches a rollover to a waiver', async () => {
    await renderDetail(createRolledOverStudio());
    await pressControl(
      'Waive instead, March drops from $200 to $160. April rises from $120 to $160.',
    );
    expect(screen.getByText('Waived')).toBeOnTheScreen();
  });

  it('restores a cancelled lesson', async () => {
    await renderDetail(createRolledOverStudio());
    await pressControl('Restore lesson');
    expect(screen.getByText('Scheduled')).toBeOnTheScreen();
  });
});

describe('moving', () => {
  it('reports the charge that moves to another month', async () => {
    const app = await renderDetail();
    await pressControl('Move');
    await app.pickDate('Date', '2027-04-01');
    await pressControl('Save');
    expect(
      screen.getByText('Mia moved to Apr 1. The $40 charge moved to April.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Thursday, Apr 1')).toBeOnTheScreen();
  });

  it('warns of an overlap before and after saving', async () => {
    const app = await renderDetail();
    await pressControl('Move');
    await app.pickDate('Date', '2027-03-23');
    await app.pickTime('Time', '16:15');
    expect(screen.getByText(/^Overlaps Mia Chen, 4:00 – 4:30 PM\./)).toBeOnTheScreen();
    await pressControl('Save');
    expect(screen.getByText(/^Mia moved to Mar 23 at 4:15 PM\. Overlaps/)).toBeOnTheScreen();
  });

  it('refuses a day after the weekly lessons end', async () => {
    const studio = new TestStudio().addStudent();
    studio.applyEdits(archiveStudent(studio.getRecords(), '2027-03-31', studio.today));
    const app = await renderDetail(studio);
    await pressControl('Move');
    await app.pickDate('Date', '2027-04-01');
    expect(screen.getByText(/^Mia’s weekly lessons end before that day/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('offers no date beyond the calendar’s last month', async () => {
    const app = await renderDetail();
    await pressControl('Move');
    await expect(app.pickDate('Date', '2028-04-01')).rejects.toThrow('maxDate 2028-03-31');
  });

  it('moves back to the regular time', async () => {
    const studio = new TestStudio().addStudent();
    const lesson = studio.getLesson('2027-03-16');
    studio.applyEdits(moveOccurrence(studio.getStudio(), lesson, '2027-03-18', '10:00'));
    await renderDetail(studio);
    await pressControl('Move back');
    expect(screen.getByText('4:00 – 4:30 PM · 30 min · $40')).toBeOnTheScreen();
    expect(screen.queryByText(/^Moved from/)).not.toBeOnTheScreen();
  });
});
