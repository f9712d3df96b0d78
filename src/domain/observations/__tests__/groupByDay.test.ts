import { buildObservation } from '../../../../test/builders';
import { groupByDay } from '../groupByDay';

describe('groupByDay', () => {
  it('groups by the recorded day, whatever the day is in the zone of the device', () => {
    const timestamps = [
      '2027-01-10T08:00:00+01:00',
      '2027-01-09T23:30:00+00:00',
      '2027-01-09T10:00:00+00:00',
    ];

    const items = groupByDay(timestamps.map((occurredAt) => buildObservation({ occurredAt })));

    expect(items).toMatchObject([
      { isFirstOfDay: true, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
    ]);
  });
});
