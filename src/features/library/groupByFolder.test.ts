import { groupByFolder } from './groupByFolder';

const projects = [
  { id: 'loose', folderId: null },
  { id: 'first', folderId: 'trip' },
  { id: 'second', folderId: 'trip' },
];

function getRowIds(folderIds, hasNextPage) {
  return groupByFolder(
    projects,
    folderIds.map((id) => ({ id })),
    hasNextPage,
  ).map(({ id }) => id);
}

test('each Folder gets one heading before its projects', () => {
  expect(getRowIds(['trip'], false)).toEqual(['loose', 'trip', 'first', 'second']);
});

test('an empty Folder has a heading', () => {
  expect(getRowIds(['trip', 'empty'], false)).toContain('empty');
});

test('a Folder after the loaded page has no heading yet', () => {
  expect(getRowIds(['trip', 'unloaded'], true)).not.toContain('unloaded');
});
