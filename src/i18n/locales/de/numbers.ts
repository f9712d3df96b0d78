import type { Dictionary } from '../en';

export const numbers: Dictionary['numbers'] = {
  notANumber: 'Geben Sie eine Zahl ein, nur mit Ziffern.',
  separators: 'Prüfen Sie die Kommas, Punkte und Leerzeichen in dieser Zahl.',
  tooManyDigits: 'Diese Zahl hat zu viele Stellen.',
  notPositive: 'Geben Sie eine Zahl über null ein.',
  fraction: 'Verwenden Sie Hälften oder Viertel wie 1/2 oder eine Dezimalzahl.',
  ambiguous: (integer, decimal) => `Meinen Sie ${integer} oder ${decimal}? Bitte geben Sie es so ein.`,
};
