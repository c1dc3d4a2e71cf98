import { colord } from 'colord';
import fc from 'fast-check';
import { getColorTones } from './colorTones';
import { DARK_THEME, LIGHT_THEME } from './theme';

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

describe.each([LIGHT_THEME, DARK_THEME])('with isDark $isDark', (theme) => {
  it.each(['surface', 'tint', 'strongTint'])(
    'gives text a contrast of 4.5 on %s',
    (backgroundName) => {
      fc.assert(
        fc.property(colorArbitrary, (color) => {
          const tones = { ...getColorTones(color, theme), surface: theme.colors.surface };

          expect(colord(tones.text).contrast(tones[backgroundName])).toBeGreaterThanOrEqual(4.5);
        }),
        { examples: [['#ffffff'], ['#000000'], ['#ffff00']] },
      );
    },
  );

  it('gives secondary text a contrast of 4.5 on tint', () => {
    fc.assert(
      fc.property(colorArbitrary, (color) => {
        const { tint } = getColorTones(color, theme);

        expect(colord(theme.colors.textSecondary).contrast(tint)).toBeGreaterThanOrEqual(4.5);
      }),
      { examples: [['#ffffff'], ['#000000'], ['#ffff00']] },
    );
  });
});
