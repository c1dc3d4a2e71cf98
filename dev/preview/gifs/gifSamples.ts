import type { Gif } from '@covey/mobile/core';
import heartGif from './heart.gif';
import moonGif from './moon.gif';
import smileGif from './smile.gif';
import sunGif from './sun.gif';

const ASSETS_BY_KEYWORDS = {
  'heart love hug thanks happy': heartGif,
  'moon good night sleep tired': moonGif,
  'smile happy hello yes': smileGif,
  'sun good morning hello happy': sunGif,
};

export const GIF_SAMPLES: Gif[] = Object.entries(ASSETS_BY_KEYWORDS).map(([id, { uri }]) => {
  const url = new URL(uri, location.origin).href;
  return { id, url, previewUrl: url };
});
