import { Buffer } from 'node:buffer';
import { buildAlexDocuments } from '../../../dev/sampleData/documents';
import { createSpecimen } from '../../../dev/sampleData/specimens';
import { chooseSpecimen, clickControl, editDocument, failCalls } from '../documentSceneSteps';

const FORM_PATH = '/document/form';
const UNPINNED_ID = 'tax-card';

async function chooseFiles(app, buttonName, files) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    clickControl(app, buttonName),
  ]);
  await chooser.setFiles(files);
}

async function choosePhotos(app) {
  const documents = buildAlexDocuments(app.sample.today);
  const photos = await Promise.all(
    ['driving-licence', 'passport'].map(async (id, index) => {
      const pages = documents[id].file.pages.slice(0, 1);
      const { bytes, mimeType } = await createSpecimen({ mimeType: 'image/jpeg', pages });
      return { name: `IMG_${index}.jpg`, mimeType, buffer: Buffer.from(bytes) };
    }),
  );
  await chooseFiles(app, 'Photos', photos);
  await app.page.getByRole('button', { name: 'Remove page 2' }).waitFor();
}

async function saveSpecimen(app) {
  await chooseSpecimen(app);
  await clickControl(app, 'Save document');
}

/** Opens a document whose file is not on the device, after `prepare`. */
function openUncachedDocument(prepare) {
  return async (app) => {
    await prepare(app);
    await app.evaluate(({ files }) => files.clearCache());
    await app.navigate(`/document/${UNPINNED_ID}`);
  };
}

export const scenes = [
  { name: 'file-field-pages', path: FORM_PATH, hasSmallVariant: true, prepare: choosePhotos },
  { name: 'file-field-replacement', path: `${FORM_PATH}?id=passport`, prepare: chooseSpecimen },
  {
    name: 'file-field-unsupported',
    path: FORM_PATH,
    async prepare(app) {
      const file = { name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.from('text') };
      await chooseFiles(app, 'PDF', file);
      await app.page.getByText('Unsupported file').waitFor();
    },
  },
  {
    name: 'file-field-camera-denied',
    async prepare(app) {
      await app.evaluate(({ pickers }) => pickers.setCameraPermission('denied'));
      await app.navigate(FORM_PATH);
    },
  },
  {
    name: 'file-upload-waiting',
    path: FORM_PATH,
    async prepare(app) {
      await app.setOnline(false);
      await saveSpecimen(app);
    },
  },
  {
    name: 'file-upload-failed',
    account: 'empty',
    path: FORM_PATH,
    async prepare(app) {
      await failCalls(app, 'uploadChunk', 'timeout');
      await saveSpecimen(app);
      await app.page.getByRole('alert').getByText('Upload failed').waitFor();
    },
  },
  {
    name: 'file-card-missing',
    async prepare(app) {
      await app.setOnline(false);
      await editDocument(app, UNPINNED_ID, { pinnedAt: '2020-01-01T00:00:00.000Z' });
    },
  },
  { name: 'file-missing-offline', prepare: openUncachedDocument((app) => app.setOnline(false)) },
  {
    name: 'file-downloading',
    prepare: openUncachedDocument((app) => failCalls(app, 'getFileUrl')),
  },
  {
    name: 'file-download-failed',
    prepare: openUncachedDocument((app) => failCalls(app, 'getFileUrl', 'timeout')),
  },
];
