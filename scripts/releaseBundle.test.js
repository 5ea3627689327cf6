import { findForbiddenSources } from './releaseBundle';

const APP_SOURCES = ['/index.js', '/src/registerApp.js', '/node_modules/library/dev/index.js'];

test('accepts the app and the dev directories of libraries', () => {
  expect(findForbiddenSources(APP_SOURCES)).toEqual([]);
});

test.each(['/dev/fakes/storage.js', '/tests/support/accounts.js'])('rejects %s', (source) => {
  expect(findForbiddenSources([...APP_SOURCES, source])).toEqual([source]);
});

test('refuses a source map whose paths it cannot interpret', () => {
  expect(() => findForbiddenSources(['/home/valise/src/registerApp.js'])).toThrow('relative');
});
