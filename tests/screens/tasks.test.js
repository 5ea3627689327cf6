import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDocumentFields, buildItemFields } from '../../dev/recordFields';
import { HOUR_MS } from '../../src/domain/time';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/hooks/useDoubleTapGuard';
import { addReminder } from '../support/itemSteps';
import { launchApp } from '../support/launchApp';
import { pickValue, pressControl, runRowAction, typeText } from '../support/screenSteps';

const NOW_MS = Date.parse('2027-01-10T14:10:00Z');
const TIME_ZONE = 'Europe/London';
const PACK = { title: 'Pack', start: '2027-01-10T15:00' };
const FLIGHT = {
  kind: 'event',
  title: 'Flight',
  start: '2027-01-10T18:40',
  end: '2027-01-10T21:20',
  startTimeZone: TIME_ZONE,
  endTimeZone: TIME_ZONE,
};

/** Launches the app offline with a passport that has three months left, and `items` by id. */
function launchWithItems(items, url = '/tasks') {
  return launchApp({
    url,
    nowMs: NOW_MS,
    timeZone: TIME_ZONE,
    async prepare(device) {
      const { records } = device.getServices();
      device.setOnline(false);
      await records.saveRecord(
        'document',
        'passport',
        buildDocumentFields({ expiryDate: '2027-04-13' }),
      );
      for (const [id, fields] of Object.entries(items)) {
        await records.saveRecord('item', id, buildItemFields(fields));
      }
    },
  });
}

const listItems = (app) => app.getServices().recordStore.listRecords('item');
const findRow = (name) => screen.findByRole('button', { name });

async function chooseZone(buttonName, query, city) {
  await pressControl(buttonName);
  await typeText('Search city or country', query);
  await pressControl(city, 'radio');
}

describe('the list', () => {
  test('checking off plays haptics, and Undo brings the task back', async () => {
    const app = await launchWithItems({ pack: PACK });
    await pressControl('Mark Pack done', 'checkbox');
    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
    expect(app.dependencies.haptics.callCounts.playSuccess).toBe(1);

    await pressControl('Undo');
    expect(await screen.findByRole('checkbox', { name: 'Mark Pack done' })).not.toBeChecked();
  });

  test('a double tap on a checkbox does not check the row that takes its position', async () => {
    const app = await launchWithItems({ pack: PACK, water: { ...PACK, title: 'Water' } });
    await pressControl('Mark Pack done', 'checkbox');
    await waitFor(() => expect(screen.queryByText('Pack')).toBeNull());
    await pressControl('Mark Water done', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Mark Water done' })).not.toBeChecked();

    app.dependencies.clock.advance(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl('Mark Water done', 'checkbox');
    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
  });

  test('the checkbox responds before storage does', async () => {
    const app = await launchWithItems({ pack: PACK });
    let finishWrite;
    const write = new Promise((resolve) => (finishWrite = resolve));
    app.dependencies.storage.interceptWrites(() => write);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Mark Pack done' }));
    expect(screen.getByRole('checkbox', { name: 'Mark Pack done' })).toBeChecked();
    await act(async () => finishWrite());
  });

  test('a repeating task shows in Done, lists its next occurrence and can be reopened', async () => {
    const app = await launchWithItems({ pack: { ...PACK, repeat: 'daily' } });
    await pressControl('Mark Pack done', 'checkbox');
    app.dependencies.clock.advance(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl(/^Upcoming/, 'tab');
    expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();

    await pressControl(/^Done/, 'tab');
    await pressControl('Reopen Pack', 'checkbox');
    await pressControl(/^Today/, 'tab');
    expect(await findRow(/^Pack, 15:00/)).toBeOnTheScreen();
  });

  test('a deleted task returns with Undo', async () => {
    await launchWithItems({ pack: PACK });
    await runRowAction(/^Pack/, 'delete');
    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(await findRow(/^Pack/)).toBeOnTheScreen();
  });

  test('a tag hides the other tasks', async () => {
    await launchWithItems({
      pack: { ...PACK, tags: ['trip'] },
      water: { ...PACK, title: 'Water' },
    });
    await pressControl('#trip', 'checkbox');
    expect(screen.getByText('Pack')).toBeOnTheScreen();
    expect(screen.queryByText('Water')).toBeNull();
  });

  test("after midnight tomorrow's task is in Today and today's is overdue", async () => {
    const app = await launchWithItems({
      pack: PACK,
      book: { title: 'Book', start: '2027-01-11T10:00' },
    });
    await findRow(/^Pack, 15:00/);
    expect(screen.queryByText('Book')).toBeNull();
    app.dependencies.clock.advance(10 * HOUR_MS);
    await act(async () => ['background', 'active'].forEach(app.dependencies.appState.setState));
    expect(await findRow(/^Book, 10:00/)).toBeOnTheScreen();
    expect(await findRow(/^Pack, Overdue, Yesterday/)).toBeOnTheScreen();
  });

  test('Next up opens the linked document in one tap', async () => {
    const app = await launchWithItems({ flight: { ...FLIGHT, linkedDocumentId: 'passport' } });
    expect(await screen.findByText('Next up · in 4 h 30 min')).toBeOnTheScreen();
    await pressControl('Open Passport');
    expect(app.getPathname()).toBe('/document/viewer');
  });

  test('a row warns about its document until that document is deleted', async () => {
    const app = await launchWithItems({ pack: { ...PACK, linkedDocumentId: 'passport' } });
    await findRow('Pack, 15:00, Passport, Under 6 months left');
    await act(() => app.getServices().records.deleteRecord('document', 'passport'));
    expect(await findRow('Pack, 15:00')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('a flight across the date line is saved with both zones and shows its duration (R9)', async () => {
    const app = await launchWithItems({ pack: PACK });
    await pressControl('Add task or event');
    await pressControl('Event', 'tab');
    await typeText('Title', 'Tokyo to LA');
    await pickValue(/^Start date/, '2027-07-10');
    await pickValue(/^Start time:/, '17:00');
    await chooseZone(/^Start time zone/, 'japan', /Tokyo/);
    await pickValue(/^End time:/, '10:30');
    expect(await screen.findByText('The end can’t be before the start')).toBeOnTheScreen();
    await chooseZone(/^End time zone/, 'los angeles', /Los Angeles/);
    await pressControl('Save event');

    await pressControl(/^Tokyo to LA, .*17:00 Tokyo – 10:30 Los Angeles/);
    expect(await screen.findByText('9 h 30 min')).toBeOnTheScreen();
    expect(listItems(app)).toHaveLength(2);
  });

  test('a missing title is explained at its field', async () => {
    const app = await launchWithItems({}, '/item/form');
    await pressControl('Save task');
    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(listItems(app)).toEqual([]);
  });

  test('a double tap on Save creates one task', async () => {
    const app = await launchWithItems({});
    await pressControl('Add task or event');
    await typeText('Title', 'Pack');
    const saveButton = screen.getByRole('button', { name: 'Save task' });
    await act(async () => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));
    await screen.findByText('Task saved');
    expect(listItems(app)).toHaveLength(1);
    expect(app.getPathname()).toBe('/tasks');
  });

  test('three reminders are the limit, and a passed one shows a notice', async () => {
    await launchWithItems({ pack: PACK }, '/item/form?id=pack');
    await addReminder('5 minutes');
    await pressControl('Add reminder');
    await typeText('Or choose your own', '45');
    await pressControl('Add this reminder');
    expect(screen.queryByText('That time has passed')).toBeNull();

    await addReminder('1 hour');
    expect(await screen.findByText(/“1 hour” \(Today, 14:00\)/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
  });

  test('linking a passport that expires soon shows the six-month warning', async () => {
    await launchWithItems({ flight: FLIGHT }, '/item/form?id=flight');
    await pressControl(/^Link a document/);
    await pressControl(/^Passport/, 'radio');
    expect(await screen.findByText('Valid for under 6 months on this date.')).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    const app = await launchWithItems({ pack: { ...PACK, reminderOffsetsMin: [5] } });
    await app.navigate('/item/form?id=pack');
    await pressControl('Remove reminder: 5 minutes');
    await pressControl('Close');
    expect(app.getPathname()).toBe('/item/form');
    await pressControl('Discard');
    await waitFor(() => expect(app.getPathname()).toBe('/tasks'));
    expect(listItems(app)).toMatchObject([{ reminderOffsetsMin: [5] }]);
  });

  test('turning All day off and on keeps the date (R12)', async () => {
    const holiday = { kind: 'event', allDay: true, start: '2027-05-20', end: '2027-05-20' };
    const app = await launchWithItems({ holiday }, '/item/form?id=holiday');
    await pressControl('All day', 'switch');
    expect(screen.getByRole('button', { name: 'Start time: 15:00' })).toBeOnTheScreen();
    await pressControl('All day', 'switch');
    await pressControl('Save event');
    await screen.findByText('Event saved');
    expect(listItems(app)).toMatchObject([holiday]);
  });

  test('a failed save keeps the input and can be repeated', async () => {
    const app = await launchWithItems({}, '/item/form');
    await typeText('Title', 'Pack');
    app.dependencies.storage.setFull(true);
    await pressControl('Save task');
    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();

    app.dependencies.storage.setFull(false);
    await pressControl('Save task');
    await waitFor(() => expect(listItems(app)).toMatchObject([{ title: 'Pack' }]));
  });

  test('edits to an item that was deleted meanwhile are saved as a new item', async () => {
    const app = await launchWithItems({ pack: PACK }, '/item/form?id=pack');
    await typeText('Title', 'Pack light');
    await act(() => app.getServices().records.deleteRecord('item', 'pack'));
    await pressControl('Save task');
    await waitFor(() => expect(listItems(app)).toMatchObject([{ title: 'Pack light' }]));
  });
});

describe('the detail screen', () => {
  test('Mark done completes the task and offers Reopen', async () => {
    await launchWithItems({ pack: PACK }, '/item/pack');
    await pressControl('Mark done');
    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  });

  test('a double tap on Mark done completes one occurrence of a series', async () => {
    const app = await launchWithItems({ pack: { ...PACK, repeat: 'daily' } }, '/item/pack');
    const button = await screen.findByRole('button', { name: 'Mark done' });
    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));
    await screen.findByText(/^Last done/);
    expect(listItems(app)).toMatchObject([{ lastCompletedOccurrence: PACK.start }]);
  });

  test('Delete returns to the list and offers Undo', async () => {
    const app = await launchWithItems({ pack: PACK });
    await pressControl(/^Pack/);
    await pressControl('Delete');
    await waitFor(() => expect(app.getPathname()).toBe('/tasks'));
    await pressControl('Undo');
    expect(await findRow(/^Pack/)).toBeOnTheScreen();
  });

  test('an unknown id shows the not-found state', async () => {
    await launchWithItems({}, '/item/unknown');
    expect(await screen.findByText('This task or event is gone')).toBeOnTheScreen();
  });
});
