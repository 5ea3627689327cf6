import { readdirSync } from 'node:fs';
import { redirectSystemPath } from '../../../app/+native-intent';
import { PROTECTED_ROUTES, TAB_ICONS } from './routes';

const PUBLIC_FILES = ['_layout', '+native-intent', 'sign-in'];

function listRouteFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fileName.replace(/\.js$/, ''));
}

it('guards every route except sign-in', () => {
  const rootRouteNames = listRouteFiles('app')
    .filter((name) => !PUBLIC_FILES.includes(name))
    .map((name) => (name.startsWith('(tabs)') ? '(tabs)' : name));

  expect(new Set(rootRouteNames)).toEqual(new Set(Object.keys(PROTECTED_ROUTES)));
});

it('has a tab for every tab route', () => {
  expect(new Set(listRouteFiles('app/(tabs)'))).toEqual(
    new Set(['_layout', ...Object.keys(TAB_ICONS)]),
  );
});

it.each([
  ['com.example.valise:/oauthredirect?code=a', false, null],
  ['com.example.valise:/oauthredirect?code=a', true, '/'],
  ['valise://item/a', false, 'valise://item/a'],
])('routes %s (initial: %s) to %s', (path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
