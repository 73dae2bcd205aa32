import { groupByFolder } from './groupByFolder';

test('each Folder gets one heading before its projects', () => {
  const projects = [
    { id: 'loose', folderId: null },
    { id: 'first', folderId: 'trip' },
    { id: 'second', folderId: 'trip' },
  ];
  expect(groupByFolder(projects, [{ id: 'trip' }]).map(({ id }) => id)).toEqual(['loose', 'trip', 'first', 'second']);
});
