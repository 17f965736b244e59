/** Call in a test file or a `describe` block whose failures are logged on purpose. */
export function silenceWarnings() {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => spy.mockRestore());
}
