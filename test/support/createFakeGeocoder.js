const FAKE_PLACES = [
  { name: 'Alderton', lat: 51.2, lon: -114.1, region: 'Alberta, Canada', kind: 'town' },
  { name: 'Alder Peak', lat: 46.5, lon: 9.8, region: 'Switzerland', kind: 'peak' },
];

/** A Geocoder over fixed records. `setFailure` makes it throw and `delayNextSearch` wait. */
export function createFakeGeocoder(places = FAKE_PLACES) {
  let failure = null;
  let nextDelay = null;

  return {
    async search(text) {
      const delay = nextDelay;
      nextDelay = null;
      await delay;
      if (failure) throw failure;
      const query = text.toLowerCase();
      return query ? places.filter(({ name }) => name.toLowerCase().startsWith(query)) : [];
    },
    setFailure(error) {
      failure = error;
    },
    /** Returns the function that ends the delay. */
    delayNextSearch() {
      let endDelay;
      nextDelay = new Promise((resolve) => {
        endDelay = resolve;
      });
      return endDelay;
    },
  };
}
