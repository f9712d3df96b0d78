import { escapeSqlText, unescapeSqlRow } from '../sqlText';

it('sends no NUL character to the native module', () => {
  expect(escapeSqlText('before\0after')).not.toContain('\0');
});

it.each(['before\0after', '\uffff0', '\uffff\0\uffff1', 'plain'])('restores %j', (notes) => {
  expect(unescapeSqlRow({ notes: escapeSqlText(notes), severity: 0 })).toEqual({ notes, severity: 0 });
});
