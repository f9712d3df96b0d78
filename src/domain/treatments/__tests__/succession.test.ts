import { buildTreatment } from '../../../../test/builders';
import { groupTreatmentChains, isDoseChange } from '../succession';

const CHANGE_DATE = '2027-01-10';

describe('groupTreatmentChains', () => {
  it('links a treatment to the one of the same name that starts on its endDate', () => {
    const predecessor = buildTreatment({ endDate: CHANGE_DATE });
    const successor = buildTreatment({ name: ' cetirizine', dose: 20, startDate: CHANGE_DATE });

    expect(groupTreatmentChains([successor, predecessor])).toEqual([[predecessor, successor]]);
  });

  it('does not link across a gap', () => {
    const treatments = [
      buildTreatment({ endDate: '2027-01-09' }),
      buildTreatment({ startDate: CHANGE_DATE }),
    ];

    expect(groupTreatmentChains(treatments)).toHaveLength(2);
  });

  it('pairs treatments of the same name that run side by side by their times', () => {
    const morning = buildTreatment({ reminderTimes: ['08:00'], endDate: CHANGE_DATE });
    const evening = buildTreatment({ reminderTimes: ['20:00'], dose: 5, endDate: CHANGE_DATE });
    const newEvening = buildTreatment({ reminderTimes: ['20:00'], dose: 10, startDate: CHANGE_DATE });
    const newMorning = buildTreatment({ reminderTimes: ['08:00'], dose: 5, startDate: CHANGE_DATE });

    expect(groupTreatmentChains([morning, evening, newEvening, newMorning])).toEqual([
      [morning, newMorning],
      [evening, newEvening],
    ]);
  });

  it('keeps several changes on one day in one chain', () => {
    const chain = [
      buildTreatment({ dose: 10, endDate: CHANGE_DATE }),
      buildTreatment({ dose: 40, startDate: CHANGE_DATE, endDate: CHANGE_DATE }),
      buildTreatment({ dose: 15, startDate: CHANGE_DATE, endDate: CHANGE_DATE }),
      buildTreatment({ dose: 10, startDate: CHANGE_DATE }),
    ];

    expect(groupTreatmentChains(chain)).toEqual([chain]);
  });
});

describe('isDoseChange', () => {
  it('is false for a replacement of the same strength', () => {
    expect(isDoseChange({ predecessor: buildTreatment(), successor: buildTreatment() })).toBe(false);
  });
});
