import { act, renderHook } from '@testing-library/react-native';
import { GIF_SEARCH_DEBOUNCE_MS, GIF_SEARCH_TIMEOUT_MS, useGifSearch } from './useGifSearch';

function renderGifSearch(initialTerm: string, responseDelayMs = 0) {
  const search = jest.fn(
    (term) => new Promise((resolve) => setTimeout(resolve, responseDelayMs, [{ id: term }])),
  );
  const gifSearch = { search };
  return {
    search,
    ...renderHook((term) => useGifSearch(gifSearch, term), { initialProps: initialTerm }),
  };
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('makes no request for an empty term', async () => {
  const { search } = renderGifSearch('');

  await advanceTime(GIF_SEARCH_DEBOUNCE_MS);

  expect(search).not.toHaveBeenCalled();
});

it('sends only the last term of a debounce interval', async () => {
  const { search, rerender } = renderGifSearch('ca');

  rerender('cat');
  await advanceTime(GIF_SEARCH_DEBOUNCE_MS);

  expect(search.mock.calls).toEqual([['cat']]);
});

it('ignores the response to an earlier term', async () => {
  const { result, rerender } = renderGifSearch('cat', 1000);
  await advanceTime(GIF_SEARCH_DEBOUNCE_MS);

  rerender('dog');
  await advanceTime(1000);

  expect(result.current[0]).toEqual({ status: 'loading' });
});

it('is unavailable when the search exceeds the timeout', async () => {
  const { result } = renderGifSearch('cat', GIF_SEARCH_TIMEOUT_MS + 1);

  await advanceTime(GIF_SEARCH_DEBOUNCE_MS + GIF_SEARCH_TIMEOUT_MS);

  expect(result.current[0]).toEqual({ status: 'unavailable' });
});

it('is unavailable when the search fails', async () => {
  const { search, result } = renderGifSearch('cat');
  search.mockRejectedValue(new Error('Network Error'));

  await advanceTime(GIF_SEARCH_DEBOUNCE_MS);

  expect(result.current[0]).toEqual({ status: 'unavailable' });
});
