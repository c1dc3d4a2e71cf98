import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import ts from 'typescript';

function parseStatements(path) {
  return ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest).statements;
}

function listInterfaceMembers() {
  const declaration = parseStatements(join(__dirname, 'Sodium.ts'))
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === 'Sodium');
  return declaration.members.map(({ name }) => name.text);
}

function listNativeExports() {
  const packageDirectory = dirname(require.resolve('react-native-libsodium/package.json'));
  return parseStatements(join(packageDirectory, 'src/lib.native.ts'))
    .filter(({ modifiers }) => modifiers?.some(({ kind }) => kind === ts.SyntaxKind.ExportKeyword))
    .flatMap((statement) => statement.declarationList?.declarations ?? statement)
    .map(({ name }) => name.text);
}

// The package's types describe its web build, so the compiler cannot check this.
it('declares only members that the phone’s binding exports', () => {
  const interfaceMembers = listInterfaceMembers();

  expect(interfaceMembers).toContain('randombytes_buf');
  expect(listNativeExports()).toEqual(expect.arrayContaining(interfaceMembers));
});
