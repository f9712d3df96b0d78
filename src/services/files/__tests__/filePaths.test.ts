import { createTemporaryPath } from '../filePaths';

it('keeps a file name with path separators inside its own directory', () => {
  expect(createTemporaryPath('../Scan 1/2?.pdf')).toMatch(/^temporary\/[\w-]+\/Scan 1 2 \.pdf$/);
});
