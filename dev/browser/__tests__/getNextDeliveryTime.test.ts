import { getNextDeliveryTime } from '../getNextDeliveryTime';

const SUNDAY_NOON = new Date(2027, 0, 10, 12, 0);

it('returns null for a date in the past', () => {
  expect(getNextDeliveryTime({ type: 'date', date: new Date(2027, 0, 9) }, SUNDAY_NOON)).toBeNull();
});

it('returns today for a daily time that is still ahead', () => {
  const deliveryTime = getNextDeliveryTime({ type: 'daily', hour: 12, minute: 2 }, SUNDAY_NOON);

  expect(deliveryTime).toEqual(new Date(2027, 0, 10, 12, 2));
});

it('returns tomorrow for a daily time that is due now', () => {
  const deliveryTime = getNextDeliveryTime({ type: 'daily', hour: 12, minute: 0 }, SUNDAY_NOON);

  expect(deliveryTime).toEqual(new Date(2027, 0, 11, 12, 0));
});

it('returns next week for a weekly time that has passed today', () => {
  const deliveryTime = getNextDeliveryTime({ type: 'weekly', weekday: 0, hour: 8, minute: 0 }, SUNDAY_NOON);

  expect(deliveryTime).toEqual(new Date(2027, 0, 17, 8, 0));
});
