/** Lets the next call of `callableName` run on the server, then fails its response. */
export function dropNextReply(callableName) {
  const originalFetch = globalThis.fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await originalFetch(url, options);
    if (!String(url).endsWith(`/${callableName}`)) return response;
    spy.mockRestore();
    throw new TypeError('Network request failed');
  });
}
