import { color, font } from '@covey/design-tokens';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';

const XCODE_PROJECT_PATH = 'ios/Covey.xcodeproj/project.pbxproj';

function readProjectFile(path: string) {
  return readFileSync(join(__dirname, '..', path), 'utf8');
}

it.each(Object.values(font))('bundles the font %s on both platforms', (postScriptName) => {
  const fileName = `${postScriptName}.ttf`;

  expect(readdirSync(join(__dirname, '../assets/fonts'))).toContain(fileName);
  expect(readProjectFile('ios/Covey/Info.plist')).toContain(`<string>${fileName}</string>`);
  expect(readProjectFile(XCODE_PROJECT_PATH)).toContain(`${fileName} in Resources`);
});

it('gives both iOS configurations the version of package.json', () => {
  const versions = readProjectFile(XCODE_PROJECT_PATH).match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(versions).toEqual([version, version]);
});

it.each([
  ['values', color.light.background],
  ['values-night', color.dark.background],
])('uses the background token for the Android launch screen in %s', (directory, expectedColor) => {
  const colors = readProjectFile(`android/app/src/main/res/${directory}/colors.xml`);

  expect(colors).toContain(`<color name="background">${expectedColor.toUpperCase()}</color>`);
});
