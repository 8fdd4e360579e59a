/** Values by folded key. */
export interface NameIndex<Value> {
  /** Those whose key is `text`. */
  named(text: string): Value[];
  /** Those whose key begins with `text`. */
  begun(text: string): Value[];
}

function firstNotBefore(keys: string[], key: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keys[middle]! < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function indexOf<Value>(
  pairs: [key: string, Value][],
): NameIndex<Value> {
  pairs.sort(([a], [b]) => (a < b ? -1 : a > b ? 1 : 0));
  const keys = pairs.map(([key]) => key);
  const values = pairs.map(([, value]) => value);
  const between = (from: string, to: string): Value[] =>
    values.slice(firstNotBefore(keys, from), firstNotBefore(keys, to));
  // Folded keys hold only spaces, digits and letters, which sort between "\x01" and "~".
  return {
    named: text => between(text, `${text}\x01`),
    begun: text => between(text, `${text}~`),
  };
}
