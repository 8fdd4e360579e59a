export interface Signal {
  emit(): void;
  /** Returns the function that stops listening. */
  listen(listener: () => void): () => void;
}

function createSignal(): Signal {
  const listeners = new Set<() => void>();
  return {
    emit: () => listeners.forEach(listener => listener()),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

// It may be emitted inside a transaction: the listeners' reads wait their turn behind it.
export const writeQueued = createSignal();
