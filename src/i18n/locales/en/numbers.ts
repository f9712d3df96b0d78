export const numbers = {
  notANumber: 'Enter a number, using digits only.',
  separators: 'Check the commas, points and spaces in this number.',
  tooManyDigits: 'This number has too many digits.',
  notPositive: 'Enter a number above zero.',
  fraction: 'Use a half or a quarter, such as 1/2, or a decimal number.',
  ambiguous: (integer: string, decimal: string): string =>
    `Do you mean ${integer} or ${decimal}? Please type it that way.`,
};
