import type { Listing } from './listings';

// A list is what one file holds, through all of its updates. It is known by its source's name.
// Unrelated downloads often share a name, so a second list of one name adds a tab and a number.

function sourceOfList(list: string): string {
  return list.split('\t')[0] as string;
}

export interface ListChoice {
  list: string;
  /** The earlier lists that the file takes the place of, with their venues. */
  replaced: Map<string, number[]>;
}

export interface Lists {
  /** Whether a file of this import could be an update of a list. */
  isAtStake(list: string): boolean;
  remember(listings: Listing[], number: number): void;
  /** A file updates each list of its source's name that it still holds at least half of. */
  choose(source: string, holds: (number: number, list: string) => boolean): ListChoice;
}

export function createLists(sources: string[]): Lists {
  const members = new Map<string, number[]>();
  const isAtStake = (list: string): boolean => sources.includes(sourceOfList(list));

  function newList(source: string): string {
    let list = source;
    for (let count = 2; members.has(list); count += 1) list = `${source}\t${count}`;
    return list;
  }

  return {
    isAtStake,
    remember(listings, number) {
      for (const { lists = [], isGone } of listings) {
        for (const list of isGone ? [] : lists.filter(isAtStake)) {
          const numbers = members.get(list) ?? [];
          if (numbers.at(-1) !== number) numbers.push(number);
          members.set(list, numbers);
        }
      }
    },
    choose(source, holds) {
      const updated = [...members]
        .filter(([list]) => sourceOfList(list) === source)
        .map(([list, numbers]) => {
          const held = numbers.reduce((sum, number) => sum + Number(holds(number, list)), 0);
          return { list, numbers, held };
        })
        .filter(({ numbers, held }) => held > 0 && 2 * held >= numbers.length)
        .sort((a, b) => b.held - a.held);
      const list = updated[0]?.list ?? newList(source);
      // No later file of this import can update them too.
      for (const taken of [list, ...updated.map((other) => other.list)]) members.set(taken, []);
      return { list, replaced: new Map(updated.map((other) => [other.list, other.numbers])) };
    },
  };
}
