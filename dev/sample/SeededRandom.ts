import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** A xorshift32 generator: the same non-zero `state` gives the same sequence on every engine. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number from 0 up to, but not including, 1. */
  drawFraction(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  /** Both bounds are included. */
  drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.drawFraction() * (maximum - minimum + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Favours the first items, as a patient has a few usual symptoms and many rare ones. */
  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.drawFraction() ** 1.7 * items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  drawId(): string {
    return v4({ random: new Uint8Array(UUID_BYTE_COUNT).map(() => this.drawInteger(0, 255)) });
  }
}
