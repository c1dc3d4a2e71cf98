import { getPresetColor } from '@covey/domain';
import { WarningCounter } from '../report/WarningCounter';
import { normalizeColor } from './normalizeColor';

it.each([
  ['#12AB34', '#12ab34', []],
  ['12ab34', '#12ab34', []],
  ['#1a3', '#11aa33', []],
  ['#ff12ab34', '#12ab34', []],
  ['#12ab34ff', '#12ab34', []],
  ['#8012ab34', '#12ab34', ['ambiguousColor']],
  ['#ff12abff', '#12abff', ['ambiguousColor']],
  [null, getPresetColor(0), []],
  ['sparkly', getPresetColor(0), ['invalidColor']],
])('turns %p into %p with the warnings %p', (color, expectedColor, expectedCodes) => {
  const warnings = new WarningCounter();

  expect(normalizeColor(color, 0, warnings)).toBe(expectedColor);
  expect(warnings.listWarnings().map(({ code }) => code)).toEqual(expectedCodes);
});
