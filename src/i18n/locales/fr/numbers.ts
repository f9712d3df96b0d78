import type { Dictionary } from '../en';

export const numbers: Dictionary['numbers'] = {
  notANumber: 'Saisissez un nombre, en chiffres uniquement.',
  separators: 'Vérifiez les virgules, les points et les espaces de ce nombre.',
  tooManyDigits: 'Ce nombre a trop de chiffres.',
  notPositive: 'Saisissez un nombre supérieur à zéro.',
  fraction: 'Utilisez un demi ou un quart, comme 1/2, ou un nombre décimal.',
  ambiguous: (integer, decimal) =>
    `Voulez-vous dire ${integer} ou ${decimal} ? Saisissez-le sous cette forme.`,
};
