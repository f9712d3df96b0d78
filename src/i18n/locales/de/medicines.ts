import type { Dictionary } from '../en';

function inflectUnit(singular: string, plural: string): (amount: number) => string {
  return (amount) => (amount > 1 ? plural : singular);
}

export const medicines: Dictionary['medicines'] = {
  unitSymbols: { mg: 'mg', µg: 'µg', mL: 'mL', IU: 'IE' },
  unitWords: {
    tablet: inflectUnit('Tablette', 'Tabletten'),
    capsule: inflectUnit('Kapsel', 'Kapseln'),
    drops: inflectUnit('Tropfen', 'Tropfen'),
    puffs: inflectUnit('Hub', 'Hübe'),
    ampoule: inflectUnit('Ampulle', 'Ampullen'),
    injection: inflectUnit('Injektion', 'Injektionen'),
    unit: inflectUnit('Einheit', 'Einheiten'),
  },
  schedule: {
    daily: 'Täglich',
    asNeeded: 'Bei Bedarf',
    everyWeekday: (weekdays) => `Jeden ${weekdays}`,
    everyDays: (count) => (count === 2 ? 'Jeden zweiten Tag' : `Alle ${count} Tage`),
    everyWeeks: (count) => (count === 1 ? 'Jede Woche' : `Alle ${count} Wochen`),
  },
  expiry: {
    expired: 'Abgelaufen: bitte ersetzen',
    today: 'Läuft heute ab',
    inDays: (count) => (count === 1 ? 'Läuft morgen ab' : `Läuft in ${count} Tagen ab`),
    onDate: (date) => `Haltbar bis ${date}`,
  },
};
