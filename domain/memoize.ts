/** Caches the result of the pure function `compute` for each distinct primitive key. */
export function memoizeByKey<Key extends string | number, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as Result;
  };
}

/**
 * Caches the latest result of the pure function `compute` for each immutable `source` object.
 * The result is reused while the remaining primitive arguments are unchanged, and is garbage
 * collected with `source`.
 */
export function memoizeByObject<Source extends object, Rest extends (string | number)[], Result>(
  compute: (source: Source, ...rest: Rest) => Result,
): (source: Source, ...rest: Rest) => Result {
  const entries = new WeakMap<Source, { rest: Rest; result: Result }>();
  return (source, ...rest) => {
    const entry = entries.get(source);
    if (entry?.rest.every((value, index) => value === rest[index])) return entry.result;
    const result = compute(source, ...rest);
    entries.set(source, { rest, result });
    return result;
  };
}
