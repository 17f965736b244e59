/** Call at the top of a test file whose failures are logged on purpose. */
export function silenceWarnings() {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => spy.mockRestore());
}
