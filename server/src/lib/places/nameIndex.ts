import { setImmediate } from 'node:timers/promises';

/** Values by folded key. Keys are filed under their first two letters, so that no sort is a long one. */
export interface NameIndex<Value> {
  add(key: string, value: Value): void;
  /** Call it once all are added. It stops for breath, so that other requests are answered meanwhile. */
  sort(): Promise<void>;
  /** Those whose key is `text`. */
  named(text: string): Value[];
  /** Those whose key begins with `text`, in several lists. */
  begun(text: string): Value[][];
}

type Drawer<Value> = { keys: string[]; values: Value[] };

function firstNotBefore(keys: string[], key: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keys[middle]! < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

const between = <Value>(
  { keys, values }: Drawer<Value>,
  from: string,
  to: string,
): Value[] =>
  values.slice(firstNotBefore(keys, from), firstNotBefore(keys, to));

export function createNameIndex<Value>(): NameIndex<Value> {
  const drawers = new Map<string, Drawer<Value>>();
  return {
    add(key, value) {
      const letters = key.slice(0, 2);
      if (!drawers.has(letters)) drawers.set(letters, { keys: [], values: [] });
      const { keys, values } = drawers.get(letters)!;
      keys.push(key);
      values.push(value);
    },

    async sort() {
      for (const [letters, { keys, values }] of drawers) {
        await setImmediate();
        const order = [...keys.keys()].sort((a, b) =>
          keys[a]! < keys[b]! ? -1 : keys[a]! > keys[b]! ? 1 : 0,
        );
        drawers.set(letters, {
          keys: order.map(at => keys[at]!),
          values: order.map(at => values[at]!),
        });
      }
    },

    // Folded keys hold only spaces, digits and letters, which sort between "\x01" and "~".
    named(text) {
      const drawer = drawers.get(text.slice(0, 2));
      return drawer ? between(drawer, text, `${text}\x01`) : [];
    },

    begun: text =>
      [...drawers]
        .filter(([letters]) => letters.startsWith(text.slice(0, 2)))
        .map(([, drawer]) => between(drawer, text, `${text}~`)),
  };
}
