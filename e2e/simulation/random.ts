export interface Random {
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Picks one of `[weight, item]`. */
  weighted<Item>(choices: [number, Item][]): Item;
}

/** Park and Miller's generator. */
export function seeded(seed: number): Random {
  let state = seed + 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  // Neighbouring seeds start out alike.
  for (let turn = 0; turn < 5; turn += 1) next();
  return {
    chance: (probability) => next() < probability,
    pick: (items) => items[Math.floor(next() * items.length)]!,
    weighted(choices) {
      let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return choices.find(([weight]) => (left -= weight) < 0)![1];
    },
  };
}
