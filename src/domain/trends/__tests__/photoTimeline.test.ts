import { buildPhotoRecords } from '../../../../test/buildPhotoRecords';
import type { LocalDate } from '../../time/localDate';
import { getPhotoDate, listTimelineItems, pairPhotos, togglePhotoId } from '../photoTimeline';

/** Returns a heading as its month, and a row as the dates of its photos. */
function describeTimeline(dates: LocalDate[], columnCount: number): (string | string[])[] {
  const { observations, attachments } = buildPhotoRecords(dates);
  return listTimelineItems(pairPhotos(attachments, observations), columnCount).map((item) =>
    item.type === 'month' ? item.date.slice(0, 7) : item.photos.map(getPhotoDate),
  );
}

describe('listTimelineItems', () => {
  it('starts a new row after columnCount photos', () => {
    expect(describeTimeline(['2027-01-09', '2027-01-05', '2027-01-02'], 2)).toEqual([
      '2027-01',
      ['2027-01-09', '2027-01-05'],
      ['2027-01-02'],
    ]);
  });

  it('separates the same month of two years', () => {
    expect(describeTimeline(['2027-01-09', '2026-01-09'], 3)).toEqual([
      '2027-01',
      ['2027-01-09'],
      '2026-01',
      ['2026-01-09'],
    ]);
  });
});

describe('togglePhotoId', () => {
  it('adds a second id', () => {
    expect(togglePhotoId(['a'], 'b')).toEqual(['a', 'b']);
  });

  it('removes a selected id', () => {
    expect(togglePhotoId(['a', 'b'], 'a')).toEqual(['b']);
  });

  it('replaces the second id with a third', () => {
    expect(togglePhotoId(['a', 'b'], 'c')).toEqual(['a', 'c']);
  });
});
