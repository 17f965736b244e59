/** Records are immutable, so a value derived from one stays valid for the record's lifetime. */
export function memoizeByRecord(computeValue) {
  const cache = new WeakMap();
  return function getValue(record) {
    let value = cache.get(record);
    if (value === undefined) {
      value = computeValue(record);
      cache.set(record, value);
    }
    return value;
  };
}
