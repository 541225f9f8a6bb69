import Sqlite from 'better-sqlite3';

/**
 * The import's working memory, on disk so that a file of any size fits. SQLite removes the
 * nameless file when the process ends, however it ends.
 */
export function openScratch(cacheMb = 96): Sqlite.Database {
  const scratch = new Sqlite('');
  scratch.pragma('journal_mode = OFF');
  scratch.pragma(`cache_size = -${cacheMb * 1024}`);
  // One transaction that is never committed: pages are written only when the cache is full.
  scratch.exec('begin');
  return scratch;
}
