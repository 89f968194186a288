import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The text as it stood when typing last paused, so that the server is not asked at every key. */
export function useAtPause(text: string) {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}

/** A SearchBox's text, and the `q` to ask a list for. */
export function useSearch() {
  const [search, setSearch] = useState('');
  return { search, setSearch, q: useAtPause(search.trim()) || undefined };
}
