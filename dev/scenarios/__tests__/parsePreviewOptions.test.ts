import { parsePreviewOptions } from '../parsePreviewOptions';

it('uses the persistent storage when no scenario is named', () => {
  expect(parsePreviewOptions('?theme=dark')).toMatchObject({ isPersistent: true, dataSetName: 'empty' });
});

it('combines a data set with failures, in memory', () => {
  expect(parsePreviewOptions('?scenario=offline,sample')).toMatchObject({
    isPersistent: false,
    dataSetName: 'sample',
    failureNames: ['offline'],
  });
});

it('rejects an unknown scenario and lists the known ones', () => {
  expect(() => parsePreviewOptions('?scenario=smaple')).toThrow(/one of empty, sample, .* received smaple/);
});
