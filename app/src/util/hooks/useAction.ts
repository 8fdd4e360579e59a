import { useCallback, useRef, useState } from 'react';
import { messageOf } from '~/util/errors';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  error: string | undefined;
}

/** For a button's work: a second tap is ignored while it runs, and a failure becomes a message. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> & { dismiss: () => void } {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({
    busy: false,
  });
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: messageOf(error) });
    }
    running.current = false;
  }

  const dismiss = useCallback(
    () => setState(last => (last.error ? { busy: false } : last)),
    [],
  );

  return { run, busy: state.busy, error: state.error, dismiss };
}
