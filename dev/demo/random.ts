export interface Random {
  /** Returns an integer from `min` to `max`, both inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Creates a deterministic generator (the Park–Miller generator) for demo data and tests. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  // Multiplying by a large odd constant separates the sequences of consecutive seeds.
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (modulus - 1)) + 1;

  function drawFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    pickItem(items) {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty.');
      return item;
    },
  };
}
