import type { Gif, GifSearch } from '@covey/mobile/core';

/** Matches the term against each sample's id, which is a list of keywords. */
export function createFakeGifSearch(samples: Gif[], isFailing: () => boolean): GifSearch {
  return {
    search(term) {
      if (isFailing()) return Promise.reject(new Error('GIF search is set to fail'));
      return Promise.resolve(samples.filter(({ id }) => id.includes(term.trim().toLowerCase())));
    },
  };
}
