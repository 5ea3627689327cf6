import { countDocumentsByFolder, isFolderNameTaken } from './folders';

const folderNames = new Map([
  ['other', 'Other'],
  ['folder-1', 'Saúde'],
]);

test('documents of an unknown folder count toward Other', () => {
  const documents = [{ folderId: 'other' }, { folderId: 'deleted' }, { folderId: 'folder-1' }];
  expect(Object.fromEntries(countDocumentsByFolder(documents, folderNames))).toEqual({
    other: 2,
    'folder-1': 1,
  });
});

test('a name that differs only in case or accents is taken', () => {
  expect(isFolderNameTaken('SAUDE', 'folder-2', folderNames)).toBe(true);
});

test('a folder can be renamed to a variant of its own name', () => {
  expect(isFolderNameTaken('SAUDE', 'folder-1', folderNames)).toBe(false);
});
