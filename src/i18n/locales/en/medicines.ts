function inflectUnit(singular: string, plural = `${singular}s`): (amount: number) => string {
  return (amount) => (amount > 1 ? plural : singular);
}

export const medicines = {
  unitSymbols: { mg: 'mg', µg: 'µg', mL: 'mL', IU: 'IU' },
  unitWords: {
    tablet: inflectUnit('tablet'),
    capsule: inflectUnit('capsule'),
    drops: inflectUnit('drop'),
    puffs: inflectUnit('puff'),
    ampoule: inflectUnit('ampoule'),
    injection: inflectUnit('injection'),
    unit: inflectUnit('unit'),
  },
  schedule: {
    daily: 'Daily',
    asNeeded: 'As needed',
    everyWeekday: (weekdays: string): string => `Every ${weekdays}`,
    everyDays: (count: number): string => (count === 2 ? 'Every other day' : `Every ${count} days`),
    everyWeeks: (count: number): string => (count === 1 ? 'Every week' : `Every ${count} weeks`),
  },
  expiry: {
    expired: 'Expired: replace it',
    today: 'Expires today',
    inDays: (count: number): string => (count === 1 ? 'Expires tomorrow' : `Expires in ${count} days`),
    onDate: (date: string): string => `Expires ${date}`,
  },
};
