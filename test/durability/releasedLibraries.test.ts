import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { EDIT_STACK_FORMAT_VERSION, parseEditStack } from '../../src/domain/editStack/editStack';
import { observeFolders } from '../../src/storage/folderRepository';
import { observeGradePresets } from '../../src/storage/gradePresetRepository';
import { schema } from '../../src/storage/schema';
import { observeUserLuts } from '../../src/storage/userLutRepository';
import { listFiles } from '../fakes/nodeFileSystem';
import { createStorageRoot, openTestServices, readLiveQuery } from '../fakes/testServices';
import { getMaxDifference, readImage } from '../support/images';
import { createFixtureLibrary } from './createFixtureLibrary';
import { copyStorageRoot, readProjects, renderProject } from './library';

const FIXTURES_DIRECTORY = 'test/fixtures/libraries';
const CURRENT_DIRECTORY = `${FIXTURES_DIRECTORY}/schema${schema.version}-stack${EDIT_STACK_FORMAT_VERSION}`;

async function writeCurrentFixture() {
  const rootDirectory = createStorageRoot();
  const services = await openTestServices({}, rootDirectory);
  await createFixtureLibrary(services);
  rmSync(CURRENT_DIRECTORY, { recursive: true, force: true });
  cpSync(rootDirectory, `${CURRENT_DIRECTORY}/storage`, { recursive: true });
  for (const [name, stored] of Object.entries(await readProjects(services))) {
    cpSync(await renderProject(services, stored), `${CURRENT_DIRECTORY}/${name}.png`);
    writeFileSync(`${CURRENT_DIRECTORY}/${name}.json`, `${JSON.stringify(stored.history.present)}\n`);
  }
}

beforeAll(async () => {
  if (process.env.WRITE_LIBRARY_FIXTURE) await writeCurrentFixture();
});

test('the current schema and edit stack versions have a fixture', () => {
  expect(existsSync(CURRENT_DIRECTORY)).toBe(true);
});

describe.each(readdirSync(FIXTURES_DIRECTORY))('the Library of %s', (fixtureName) => {
  const directory = `${FIXTURES_DIRECTORY}/${fixtureName}`;
  const projectNames = readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .map((name) => path.parse(name).name);
  let services, projects;

  beforeAll(async () => {
    services = await openTestServices({}, copyStorageRoot(`${directory}/storage`));
    projects = await readProjects(services);
  });

  test('keeps every file', async () => {
    const expectedFiles = await listFiles(`${directory}/storage/documents`);
    expect(await listFiles(services.fileSystem.documentsDirectory)).toEqual(expect.arrayContaining(expectedFiles));
  });

  test.each([
    ['Folder', observeFolders, { name: 'Launch' }],
    ['preset', observeGradePresets, { name: 'Everything', grade: { adjustments: { contrast: 15 } } }],
    ['LUT', observeUserLuts, { name: 'Warm', size: 2 }],
  ])('keeps its %s', async (_name, observeRows, expectedRow) => {
    expect(await readLiveQuery(observeRows(services))).toMatchObject([expectedRow]);
  });

  test('keeps undo and redo steps', () => {
    expect(projects.photo.history).toMatchObject({ undoSteps: [{ lookId: null }], redoSteps: [{ lookStrength: 10 }] });
  });

  describe.each(projectNames)('its %s', (name) => {
    test('has the edit stack that was saved', () => {
      const savedStack = JSON.parse(readFileSync(`${directory}/${name}.json`, 'utf8'));
      expect(projects[name].history.present).toEqual(parseEditStack(savedStack));
    });

    test('renders within 2 code values of its reference', async () => {
      const actual = await readImage(await renderProject(services, projects[name]));
      const expected = await readImage(`${directory}/${name}.png`);
      expect(getMaxDifference(actual.data, expected.data)).toBeLessThanOrEqual(2);
    });
  });
});
