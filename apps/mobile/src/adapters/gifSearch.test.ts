import axios from 'axios';
import { createGifSearch } from './gifSearch';

const ENDPOINT_URL = 'https://gifs.example/search';
const GIF = {
  id: '1',
  url: 'https://gifs.example/1.gif',
  previewUrl: 'https://gifs.example/1.png',
};

const sendRequest = jest.fn();
axios.defaults.adapter = sendRequest;

function setResponseBody(body: unknown) {
  sendRequest.mockReset().mockResolvedValue({ status: 200, data: JSON.stringify(body) });
}

beforeEach(() => setResponseBody([GIF]));

it('resolves to the GIFs of the response', async () => {
  expect(await createGifSearch(ENDPOINT_URL).search('cat')).toEqual([GIF]);
});

it('encodes the term as a query parameter', async () => {
  await createGifSearch(ENDPOINT_URL).search('cat&dog');

  expect(axios.getUri(sendRequest.mock.calls[0][0])).toBe(`${ENDPOINT_URL}?term=cat%26dog`);
});

it('sends the request with a timeout and without cookies', async () => {
  await createGifSearch(ENDPOINT_URL).search('cat');

  expect(sendRequest.mock.calls[0][0]).toMatchObject({ timeout: 8000, withCredentials: false });
});

it('rejects a response of another shape', async () => {
  setResponseBody({ results: [GIF] });

  await expect(createGifSearch(ENDPOINT_URL).search('cat')).rejects.toThrow('expected array');
});

it('rejects a GIF whose URL is not HTTPS', async () => {
  setResponseBody([{ ...GIF, url: 'file:///attachments/photo.jpg' }]);

  await expect(createGifSearch(ENDPOINT_URL).search('cat')).rejects.toThrow('Invalid URL');
});

it('rejects without a request when no endpoint is set', async () => {
  await expect(createGifSearch(null).search('cat')).rejects.toThrow('EXPO_PUBLIC_GIF_SEARCH_URL');

  expect(sendRequest).not.toHaveBeenCalled();
});
