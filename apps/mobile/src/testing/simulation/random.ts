import { createHash } from 'node:crypto';

export function createRandom(seed) {
  let drawCount = 0;

  function drawInteger(exclusiveMax) {
    const digest = createHash('sha256').update(`${seed}:${drawCount++}`).digest();
    return digest.readUInt32BE() % exclusiveMax;
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawInteger(1000) < probability * 1000,
    drawItem: (items) => items[drawInteger(items.length)],
  };
}
