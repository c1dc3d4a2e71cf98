import {
  buildPluralKitExport,
  buildSimplyPluralExport,
  buildZip,
  encodeFile,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { InMemoryFileSystem } from '../fakes/InMemoryFileSystem';
import { inspectFiles } from './inspectFiles';

const CONTENTS = [
  buildSimplyPluralExport({ members: [{ _id: 'ash', name: 'Ash', pkId: 'aaaaa' }] }),
  buildZip({ 'ash.png': PNG_BYTES }),
  buildPluralKitExport(),
];

async function inspectContents() {
  const files = new InMemoryFileSystem();
  for (const [index, content] of CONTENTS.entries())
    await files.writeBytes(`/${index}`, 0, encodeFile(content));
  return inspectFiles(files, [...files.filesByPath.keys()]);
}

it('imports the files into one database', async () => {
  const { format, records } = await inspectContents();

  expect(format).toBe('simply-plural');
  expect(records.Member.map(({ name }) => name)).toEqual(['Ash', 'Bo']);
});

it('counts System and no other built-in record', async () => {
  expect((await inspectContents()).recordCounts).toMatchObject({
    System: 1,
    Member: 2,
    Channel: 0,
  });
});

it('gives the same output on every run', async () => {
  expect(await inspectContents()).toEqual(await inspectContents());
});
