import { createEmailUrl, createPhoneUrl } from '../contactUrls';

it('keeps only the plus sign and digits in a tel URL', () => {
  expect(createPhoneUrl('+33 1 99 00 12 34;#')).toBe('tel:+33199001234');
});

it('leaves a plain address readable in a mailto URL', () => {
  expect(createEmailUrl('a.martin@example.org')).toBe('mailto:a.martin@example.org');
});

it('encodes the delimiters of a mailto URL', () => {
  expect(createEmailUrl('a@example.org?body=x&cc=b,c')).toBe('mailto:a@example.org%3Fbody%3Dx%26cc%3Db%2Cc');
});
