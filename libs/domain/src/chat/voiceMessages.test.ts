import { buildWaveform, formatVoiceDuration } from './voiceMessages';

describe('buildWaveform', () => {
  it('keeps the peak of each interval', () => {
    expect(buildWaveform([0.1, 0.8, 0.333, 0.2], 2)).toEqual([0.8, 0.33]);
  });

  it('repeats levels when there are fewer than sampleCount', () => {
    expect(buildWaveform([0.2, 0.6], 4)).toEqual([0.2, 0.2, 0.6, 0.6]);
  });

  it('returns zeros when there are no levels', () => {
    expect(buildWaveform([], 3)).toEqual([0, 0, 0]);
  });

  it('clamps levels to the range 0 to 1', () => {
    expect(buildWaveform([-3, 250], 2)).toEqual([0, 1]);
  });
});

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [65, '1:05'],
  [300, '5:00'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatVoiceDuration(durationSec)).toBe(expected);
});
