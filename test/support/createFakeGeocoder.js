export const FAKE_PLACES = [
  { name: 'Alderton', lat: 51.2, lon: -114.1, region: 'Alberta, Canada', kind: 'town' },
  { name: 'Alder Peak', lat: 46.5, lon: 9.8, region: 'Switzerland', kind: 'peak' },
];

/** A Geocoder over fixed records. `setFailure` makes it throw and `setDelay` makes it wait. */
export function createFakeGeocoder(places = FAKE_PLACES) {
  let failure = null;
  let delayMs = 0;

  return {
    async search(text) {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failure) throw failure;
      const query = text.toLowerCase();
      return query ? places.filter(({ name }) => name.toLowerCase().startsWith(query)) : [];
    },
    setFailure(error) {
      failure = error;
    },
    setDelay(milliseconds) {
      delayMs = milliseconds;
    },
  };
}
