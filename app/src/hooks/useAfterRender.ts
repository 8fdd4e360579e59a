import { useEffect, useRef, useState } from 'react';

/** Runs work once the state updates made so far have been rendered, or at once if the component is gone. */
export function useAfterRender(): (work: () => void) => void {
  const waiting = useRef<(() => void)[] | null>(null);
  const [asked, setAsked] = useState(0);

  useEffect(() => {
    const works: (() => void)[] = (waiting.current = []);
    return () => {
      waiting.current = null;
      works.forEach(work => work());
    };
  }, [asked]);

  return work => {
    if (!waiting.current) return work();
    waiting.current.push(work);
    setAsked(count => count + 1);
  };
}
