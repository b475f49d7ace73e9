import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { cancelOccurrence, markAttendance } from '../../../domain/edits/lessonCommands';
import { listDayEntries, swipeMonth, tapDay } from '../../../test/app/calendarDrivers';
import { actAsync, chooseMenuItem, openTab, pressControl } from '../../../test/app/drivers';
import { renderApp } from '../../../test/app/renderApp';
import { TestStudio, TUESDAY_SLOT } from '../../../test/builders/testStudio';
import { MonthView } from './MonthView';

async function openCalendar(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ studio: new TestStudio().addStudent(), ...options });
  await openTab('Calendar');
  return app;
}

function listDayLabels() {
  return screen.getAllByLabelText(/day, \w+ \d+, /).map(({ props }) => props.accessibilityLabel);
}

describe('month grid', () => {
  it('lists each day’s lessons in time order as time and name', async () => {
    const studio = new TestStudio().addStudent().addStudent({
      id: 'noah',
      firstName: 'Noah',
      slots: [{ ...TUESDAY_SLOT, startTime: '15:00' }],
    });
    await openCalendar({ studio });
    expect(listDayEntries('Tuesday, Mar 16, today')).toEqual(['3:00 Noah', '4:00 Mia']);
  });

  it('shows six weeks from the phone’s first weekday', async () => {
    await openCalendar({ device: { region: { firstWeekday: 6 } } });
    const labels = listDayLabels();
    expect(labels).toHaveLength(42);
    expect(labels[0]).toBe('Saturday, Feb 27, No lessons');
  });

  it('signals each status without colour', async () => {
    const studio = new TestStudio().addStudent();
    studio.applyEdits(
      markAttendance(studio.getLesson('2027-03-02'), 'attended'),
      markAttendance(studio.getLesson('2027-03-09'), 'absent'),
      cancelOccurrence(studio.getLesson('2027-03-16'), 'waived'),
    );
    await openCalendar({ studio });
    const [attended, absent, cancelled] = screen.getAllByText('4:00 Mia');
    expect(attended).toHaveStyle({ borderLeftWidth: 2 });
    expect(absent).toHaveStyle({ borderWidth: 1 });
    expect(cancelled).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('scrolls to today’s week when it is below the viewport', async () => {
    await openCalendar();
    const scrollView = screen.UNSAFE_getByType(MonthView).findByType(ScrollView);
    await actAsync(() =>
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } }),
    );
    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 178, animated: false });
  });

  it('shows the offline banner', async () => {
    const app = await openCalendar();
    await app.goOffline();
    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
  });
});

describe('changing month', () => {
  it('steps from 31 January to February', async () => {
    await openCalendar({ now: { date: '2027-01-31', time: '12:00' } });
    await pressControl('Next month');
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it.each([
    [-120, 'April 2027'],
    [120, 'February 2027'],
    [-30, 'March 2027'],
  ])('after a swipe of %d points shows %s', async (translationX, expectedTitle) => {
    await openCalendar();
    await swipeMonth(translationX);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('stops 12 months ahead', async () => {
    await openCalendar();
    for (let stepCount = 0; stepCount < 13; stepCount += 1) await swipeMonth(-120);
    expect(screen.getByText('March 2028')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('returns to today', async () => {
    await openCalendar();
    await pressControl('Previous month');
    await pressControl('Go to today');
    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });
});

describe('day list', () => {
  it('opens on a tap', async () => {
    await openCalendar();
    await tapDay('2027-03-23');
    expect(screen.getByText('Tuesday, Mar 23')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Mia Chen, 4:00/)).toBeOnTheScreen();
  });

  it('opens from a screen reader', async () => {
    await openCalendar();
    const day = screen.getByLabelText('Tuesday, Mar 23, 1 lesson');
    await actAsync(() => fireEvent(day, 'accessibilityAction'));
    expect(screen.getByText('Tuesday, Mar 23')).toBeOnTheScreen();
  });

  it('steps to an empty day', async () => {
    await openCalendar();
    await tapDay('2027-03-23');
    await pressControl('Next day');
    expect(screen.getByText('Wednesday, Mar 24')).toBeOnTheScreen();
    expect(screen.getByText('No lessons this day')).toBeOnTheScreen();
  });

  it.each([
    ['Trial lesson', 'Date'],
    ['Extra lesson', 'Date'],
    ['Days off', 'First day'],
  ])('opens "%s" on the day that it shows', async (menuItem, fieldLabel) => {
    await openCalendar();
    await tapDay('2027-03-24');
    await chooseMenuItem('Add to the calendar', menuItem);
    expect(await screen.findByLabelText(fieldLabel)).toHaveTextContent(/Mar 24/);
  });
});
