import { Base64Aligner } from '../Base64Aligner';

function alignPieces(pieces: string[]) {
  const aligner = new Base64Aligner();
  const groups = [...pieces.map((piece) => aligner.alignPiece(piece)), aligner.getLastGroup()];
  return { groups, isValid: aligner.isValid, byteCount: aligner.byteCount };
}

it('returns only complete groups', () => {
  expect(alignPieces(['aGVsb', 'G8gd', 'w=', '='])).toEqual({
    groups: ['aGVs', 'bG8g', '', '', 'dw=='],
    isValid: true,
    byteCount: 7,
  });
});

it.each([
  ['an invalid character', ['aG!s']],
  ['data after padding', ['aG==aGVs']],
  ['data in a piece after padding', ['aG==', 'aGVs']],
  ['one leftover character', ['aGVsb']],
  ['no data', ['']],
])('refuses %s', (_, pieces) => {
  expect(alignPieces(pieces).isValid).toBe(false);
});
