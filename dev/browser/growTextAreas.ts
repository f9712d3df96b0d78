import { addStyleSheet } from './addStyleSheet';

/** Makes a multiline input grow with its text, as it does on a phone. */
export function growTextAreas(): void {
  addStyleSheet('textarea { field-sizing: content }');
}
