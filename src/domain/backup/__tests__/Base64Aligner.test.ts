import { Base64Aligner } from '../Base64Aligner';

function alignChunks(chunks: string[]) {
  const aligner = new Base64Aligner();
  const groups = [...chunks.map((chunk) => aligner.alignChunk(chunk)), aligner.getLastGroup()];
  return { groups, isValid: aligner.isValid, byteCount: aligner.byteCount };
}

it('returns only complete groups', () => {
  expect(alignChunks(['aGVsb', 'G8gd', 'w=', '='])).toEqual({
    groups: ['aGVs', 'bG8g', '', '', 'dw=='],
    isValid: true,
    byteCount: 7,
  });
});

it.each([
  ['an invalid character', ['aG!s']],
  ['data after padding', ['aG==aGVs']],
  ['data in a chunk after padding', ['aG==', 'aGVs']],
  ['one leftover character', ['aGVsb']],
  ['no data', ['']],
])('refuses %s', (_, chunks) => {
  expect(alignChunks(chunks).isValid).toBe(false);
});
