import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { KindWords } from '@pet-friends/core/kind-words';
import { VENUE_KINDS } from '@pet-friends/core/venue-kinds';
import { LRUCache } from 'lru-cache';

/** What `write-kind-words.ts` takes from the libraries when the server is built. */
export interface KindWordList {
  byLanguage: Record<string, KindWords>;
  languagesByCountry: Record<string, string[]>;
}

const list = JSON.parse(
  readFileSync(createRequire(import.meta.url).resolve('#kind-words'), 'utf8'),
) as KindWordList;

// The same object each time, so that its vocabulary is made once.
const merged = new LRUCache<string, KindWords>({
  max: 200,
  memoMethod(languages) {
    const all = languages.split(' ').map((language) => list.byLanguage[language] ?? {});
    const wordsOf = (kind: keyof KindWords): string[] => all.flatMap((words) => words[kind] ?? []);
    return Object.fromEntries(VENUE_KINDS.map((kind) => [kind, [...new Set(wordsOf(kind))]]));
  },
});

/** The words for kinds of venue in a country's languages and in a member's own, such as `pt-BR`. */
export function kindWordsFor(country: string | null, lang = ''): KindWords {
  const own = lang.toLowerCase().replace(/[^a-z].*/s, '');
  return merged.memo([...(list.languagesByCountry[country ?? ''] ?? []), own].join(' '));
}
