let timeoutSpy;

afterEach(() => timeoutSpy?.mockRestore());

/** Stops every `AbortSignal.timeout`, and returns a function that expires those of `timeoutMs`. */
export function installFakeTimeout(timeoutMs) {
  const abortController = new AbortController();
  timeoutSpy = jest
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(
      (delayMs) => (delayMs === timeoutMs ? abortController : new AbortController()).signal,
    );
  return () => abortController.abort();
}

/** The result of a request that gets no response. */
export async function rejectOnAbort(signal) {
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
  throw signal.reason;
}
