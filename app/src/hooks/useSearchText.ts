import { SEARCH_DEBOUNCE_MS } from '@foyer/core/programme/search';
import { useEffect, useRef, useState } from 'react';

/** A field's text, which is passed on after a pause in typing, or at once when it is cleared. */
export function useSearchText(
  query: string,
  onSearch: (query: string) => void,
): [string, (text: string) => void] {
  const [text, setText] = useState(query);
  const typedAt = useRef(0);
  const [lastQuery, setLastQuery] = useState(query);
  if (query !== lastQuery) {
    setLastQuery(query);
    if (!query) setText('');
  }

  useEffect(() => {
    if (text === query) return;
    // The pause counts from the key, not from when the field has been drawn.
    const rest = typedAt.current + SEARCH_DEBOUNCE_MS - performance.now();
    const timer = setTimeout(() => onSearch(text), rest);
    return () => clearTimeout(timer);
  }, [text, query, onSearch]);

  const change = (next: string): void => {
    typedAt.current = performance.now();
    setText(next);
    if (!next) onSearch('');
  };
  return [text, change];
}
