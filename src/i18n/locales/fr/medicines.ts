import type { Dictionary } from '../en';

function inflectUnit(singular: string): (amount: number) => string {
  return (amount) => (amount >= 2 ? `${singular}s` : singular);
}

export const medicines: Dictionary['medicines'] = {
  unitSymbols: { mg: 'mg', µg: 'µg', mL: 'mL', IU: 'UI' },
  unitWords: {
    tablet: inflectUnit('comprimé'),
    capsule: inflectUnit('gélule'),
    drops: inflectUnit('goutte'),
    puffs: inflectUnit('bouffée'),
    ampoule: inflectUnit('ampoule'),
    injection: inflectUnit('injection'),
    unit: inflectUnit('unité'),
  },
  schedule: {
    daily: 'Tous les jours',
    asNeeded: 'Si besoin',
    everyWeekday: (weekdays) => `Chaque ${weekdays}`,
    everyDays: (count) => (count === 2 ? 'Un jour sur deux' : `Tous les ${count} jours`),
    everyWeeks: (count) => (count === 1 ? 'Toutes les semaines' : `Toutes les ${count} semaines`),
  },
  expiry: {
    expired: 'Périmé : à remplacer',
    today: 'Expire aujourd’hui',
    inDays: (count) => (count === 1 ? 'Expire demain' : `Expire dans ${count} jours`),
    onDate: (date) => `Expire le ${date}`,
  },
};
