import { useState, type ReactElement } from 'react';

/** The same elements, ordered so that a new one always comes last and none ever changes places. */
export function useArrivalOrder(elements: ReactElement[]): ReactElement[] {
  const [known, setKnown] = useState<ReactElement['key'][]>([]);
  const byKey = new Map(elements.map((element) => [element.key, element]));
  const keys = [...new Set([...known.filter((key) => byKey.has(key)), ...byKey.keys()])];
  if (keys.length !== known.length || keys.some((key, index) => key !== known[index])) {
    setKnown(keys);
  }
  return keys.flatMap((key) => byKey.get(key) ?? []);
}
