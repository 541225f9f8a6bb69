export interface Dice {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
}

/** Chance that repeats for a seed (the Park–Miller generator). */
export function createDice(seed: number): Dice {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  const roll = (): number => (state = (state * 48_271) % modulus) / modulus;
  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (probability) => roll() < probability,
    pick: <T>(choices: readonly T[]) => choices[Math.floor(roll() * choices.length)] as T,
  };
}
