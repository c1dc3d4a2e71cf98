/** Returns a mock of a native method, which resolves to what `implementation` returns. */
export function createAsyncMock<Arguments extends unknown[], Result>(
  implementation: (...args: Arguments) => Result,
): jest.Mock<Promise<Result>, Arguments> {
  return jest.fn((...args: Arguments) => Promise.resolve().then(() => implementation(...args)));
}
