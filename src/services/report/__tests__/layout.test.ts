import { renderTable } from '../template/layout';

function countRowGroups(texts: string[]): number {
  const { source } = renderTable(
    [{ label: 'Details', width: 100 }],
    texts.map((text) => [text]),
  );
  return source.split('<div class="row-group"><div class="table-header">').length - 1;
}

it('keeps short rows under one header', () => {
  expect(countRowGroups(['Hives', 'Flushing', 'Cramps'])).toBe(1);
});

it('starts a group with its own header before the rows can exceed a page', () => {
  expect(countRowGroups(['a'.repeat(2000), 'b'.repeat(2000)])).toBe(2);
});
