import type { Gif, GifSearch } from '@covey/mobile/core';
import { useEffect, useState } from 'react';

export const GIF_SEARCH_DEBOUNCE_MS = 400;
export const GIF_SEARCH_TIMEOUT_MS = 6000;

type GifSearchResult =
  { status: 'idle' | 'loading' | 'unavailable' } | { status: 'loaded'; gifs: Gif[] };

/** Searches once `term` has stopped changing. An empty `term` makes no request. */
export function useGifSearch(
  gifSearch: GifSearch,
  term: string,
): [result: GifSearchResult, retrySearch: () => void] {
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState<{ term: string; result: GifSearchResult } | null>(null);

  useEffect(() => {
    if (term === '') return;
    let isPending = true;
    const settleSearch = (result: GifSearchResult): void => {
      if (isPending) setResponse({ term, result });
      isPending = false;
    };
    const failSearch = (): void => settleSearch({ status: 'unavailable' });

    const debounceTimer = setTimeout(() => {
      gifSearch.search(term).then((gifs) => settleSearch({ status: 'loaded', gifs }), failSearch);
    }, GIF_SEARCH_DEBOUNCE_MS);
    const timeoutTimer = setTimeout(failSearch, GIF_SEARCH_DEBOUNCE_MS + GIF_SEARCH_TIMEOUT_MS);
    return () => {
      isPending = false;
      clearTimeout(debounceTimer);
      clearTimeout(timeoutTimer);
    };
  }, [gifSearch, term, retryCount]);

  const retrySearch = (): void => {
    setResponse(null);
    setRetryCount(retryCount + 1);
  };
  if (term === '') return [{ status: 'idle' }, retrySearch];
  return [response?.term === term ? response.result : { status: 'loading' }, retrySearch];
}
