import * as fc from 'fast-check';
import { JsonStreamParser } from '../JsonStreamParser';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', '"', '\\', '/', '\n', '\0', 'é', '😀', '\uFEFF', '\uD83D', 'u', '{'),
});

function escapeNonAscii(json: string) {
  return json.replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseInChunks(json: string, chunkByteCount: number, isStreamed = false) {
  const result: { root: unknown; prefix: string } = { root: undefined, prefix: '' };
  const parser = new JsonStreamParser({
    consumeValue(path, value) {
      if (path.length === 0) result.root = value;
      return false;
    },
    isStreamedString: () => isStreamed,
    consumeStringPrefix: (prefix) => (result.prefix += prefix),
  });
  const bytes = new TextEncoder().encode(json);
  for (let index = 0; index < bytes.length; index += chunkByteCount) {
    parser.writeBytes(bytes.subarray(index, index + chunkByteCount));
  }
  return result;
}

it('reads the same value as JSON.parse, wherever the chunks end', async () => {
  const valueArbitrary = fc.array(
    fc.oneof(fc.jsonValue({ maxDepth: 3 }), fc.dictionary(textArbitrary, textArbitrary)),
  );

  await fc.assert(
    fc.property(valueArbitrary, fc.integer({ min: 1, max: 20 }), (value, chunkByteCount) => {
      const json = JSON.stringify(value);
      expect(parseInChunks(json, chunkByteCount).root).toEqual(JSON.parse(json));
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('streams a string in pieces that join to its text, wherever an escape is cut', async () => {
  await fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 1, max: 20 }), (text, chunkByteCount) => {
      const { root, prefix } = parseInChunks(escapeNonAscii(JSON.stringify({ text })), chunkByteCount, true);
      expect(prefix + (root as { text: string }).text).toBe(text);
    }),
    { seed: 2, numRuns: 500 },
  );
});

it('passes on a streamed string before it ends', () => {
  expect(parseInChunks('{"text":"abcdef', 100, true).prefix).toBe('abcdef');
});
