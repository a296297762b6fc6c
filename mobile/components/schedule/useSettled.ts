import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The text once typing has paused, so that the server is not asked for each letter. Clearing is at once. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  if (text === '' && settled !== '') setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
