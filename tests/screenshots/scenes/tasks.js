import { buildItemFields } from '../../../dev/recordFields';
import { addDays } from '../../../src/domain/time';

const LONG_TITLE =
  'Collect the certified translation of the birth certificate from the consulate before the residence permit appointment';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const selectTab = (page, name) => page.getByRole('tab', { name }).last().click();

function saveItem({ evaluate }, id, fields) {
  return evaluate(({ records }, item) => records.saveRecord('item', item.id, item.fields), {
    id,
    fields: buildItemFields(fields),
  });
}

function saveLongItem(app) {
  return saveItem(app, 'long', {
    title: LONG_TITLE,
    description: `${LONG_TITLE}. `.repeat(4),
    start: `${addDays(app.sample.today, -1)}T08:00`,
    repeat: 'weekly',
    reminderOffsetsMin: [10080, 180, 45],
    tags: ['residence-permit', 'consulate', 'translation', 'trip'],
    linkedDocumentId: 'driving-licence',
  });
}

const TASKS_PATH = '/tasks';
const NEW_TASK_PATH = '/item/form';
const EDIT_EVENT_PATH = '/item/form?id=flight-to-tokyo';

const listScenes = [
  { name: 'tasks-today', hasSmallVariant: true },
  { name: 'tasks-upcoming', prepare: ({ page }) => selectTab(page, /Upcoming/) },
  {
    name: 'tasks-events',
    async prepare(app) {
      const start = addDays(app.sample.today, -20);
      const stay = { kind: 'event', allDay: true, start, end: addDays(start, 3) };
      await saveItem(app, 'past-stay', { ...stay, title: 'Cottage in the Lakes' });
      await selectTab(app.page, /Events/);
    },
  },
  { name: 'tasks-done', prepare: ({ page }) => selectTab(page, /Done/) },
  {
    name: 'tasks-undo',
    prepare: ({ page }) => page.getByRole('checkbox', { name: /Pack chargers/ }).click(),
  },
  {
    name: 'tasks-deleted',
    async prepare({ page }) {
      await pressButton(page, /^Pack chargers/);
      await pressButton(page, 'Delete');
      await page.getByText('Task deleted').waitFor();
    },
  },
  {
    name: 'tasks-no-results',
    prepare: ({ page }) => page.getByRole('checkbox', { name: '#money' }).click(),
  },
  { name: 'tasks-long-text', hasSmallVariant: true, prepare: saveLongItem },
  {
    name: 'tasks-swipe-actions',
    async prepare({ page }) {
      const { x, y, width } = await page.getByRole('button', { name: /^Water the/ }).boundingBox();
      await page.mouse.move(x + width - 20, y + 20);
      await page.mouse.down();
      await page.mouse.move(x + 40, y + 20, { steps: 8 });
      await page.mouse.up();
    },
  },
  { name: 'tasks-empty', account: 'empty' },
  {
    name: 'tasks-notifications-off',
    account: 'empty',
    prepare: ({ evaluate }) =>
      evaluate(({ notifications, reminders }) => {
        notifications.setPermission('denied');
        return reminders.reconcile();
      }),
  },
  {
    name: 'tasks-loading',
    account: 'empty',
    prepare: ({ evaluate }) =>
      evaluate(({ recordStore: { state } }) =>
        state.setState({ loadStates: { ...state.getState().loadStates, item: 'loading' } }),
      ),
  },
].map((scene) => ({ path: TASKS_PATH, ...scene }));

const formScenes = [
  { name: 'item-form-task', path: NEW_TASK_PATH, hasSmallVariant: true },
  { name: 'item-form-event', path: EDIT_EVENT_PATH, hasSmallVariant: true },
  { name: 'item-form-passed-reminder', path: '/item/form?id=flight-to-lisbon' },
  { name: 'item-form-undated', path: '/item/form?id=scan-certificates' },
  {
    name: 'item-form-errors',
    path: EDIT_EVENT_PATH,
    async prepare({ page }) {
      await page.getByRole('textbox', { name: 'Title' }).fill('');
      await pressButton(page, /^Start time zone/);
      await page.getByRole('searchbox', { name: 'Search city or country' }).fill('Pago');
      await page.getByRole('radio', { name: /Pago Pago/ }).click();
      await pressButton(page, /^End time zone/);
      await page.getByRole('searchbox', { name: 'Search city or country' }).fill('Auckland');
      await page.getByRole('radio', { name: /Auckland/ }).click();
      await pressButton(page, 'Save event');
    },
  },
  ...Object.entries({
    'item-form-date': /^Start date/,
    'item-form-time-zones': /^End time zone/,
    'item-form-repeat': /^Repeat/,
    'item-form-offsets': 'Add reminder',
    'item-form-documents': /^Change linked document/,
  }).map(([name, buttonName]) => ({
    name,
    path: EDIT_EVENT_PATH,
    prepare: ({ page }) => pressButton(page, buttonName),
  })),
  {
    name: 'item-form-time-zones-no-results',
    path: EDIT_EVENT_PATH,
    async prepare({ page }) {
      await pressButton(page, /^End time zone/);
      await page.getByRole('searchbox', { name: 'Search city or country' }).fill('Atlantis');
    },
  },
  {
    name: 'item-form-documents-empty',
    account: 'empty',
    path: NEW_TASK_PATH,
    prepare: ({ page }) => pressButton(page, /^Link a document/),
  },
  {
    name: 'item-form-save-failed',
    isErrorExpected: true,
    path: NEW_TASK_PATH,
    async prepare({ page, evaluate }) {
      await page.getByRole('textbox', { name: 'Title' }).fill('Renew passport');
      await evaluate(({ storage }) => {
        storage.multiSet = () => Promise.reject(new Error('database or disk is full'));
      });
      await pressButton(page, 'Save task');
    },
  },
  {
    name: 'item-form-discard',
    path: NEW_TASK_PATH,
    async prepare({ page }) {
      await page.getByRole('textbox', { name: 'Title' }).fill('Renew passport');
      await pressButton(page, 'Close');
    },
  },
];

const detailScenes = [
  { name: 'item-detail-event', path: '/item/flight-to-tokyo', hasSmallVariant: true },
  { name: 'item-detail-task', path: '/item/extend-visa' },
  { name: 'item-detail-done', path: '/item/order-euros' },
  {
    name: 'item-detail-long-text',
    async prepare(app) {
      await saveLongItem(app);
      await app.navigate('/item/long');
    },
  },
  {
    name: 'item-detail-refused',
    account: 'empty',
    async prepare(app) {
      const error = { status: 'PERMISSION_DENIED', details: { code: 'permission-denied' } };
      await app.page.route('**/functions/saveItem', (route) =>
        route.fulfill({ status: 403, json: { error } }),
      );
      await saveItem(app, 'refused', { title: 'Order euros' });
      await app.navigate('/item/refused');
      await app.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  { name: 'item-detail-not-found', path: '/item/unknown' },
];

export const scenes = [...listScenes, ...formScenes, ...detailScenes];
