import { buildAttachment } from '../../../../test/builders';
import { getDefaultLayout } from '../comparisonLayout';

const LANDSCAPE = { width: 2000, height: 1500 };
const PORTRAIT = { width: 1500, height: 2000 };

describe('getDefaultLayout', () => {
  const landscapePhoto = buildAttachment(LANDSCAPE);

  it('stacks landscape photos in a portrait window', () => {
    expect(getDefaultLayout([landscapePhoto, landscapePhoto], PORTRAIT)).toBe('stacked');
  });

  it('is side by side in a landscape window', () => {
    expect(getDefaultLayout([landscapePhoto, landscapePhoto], LANDSCAPE)).toBe('sideBySide');
  });

  it('is side by side when one photo is portrait', () => {
    expect(getDefaultLayout([landscapePhoto, buildAttachment(PORTRAIT)], PORTRAIT)).toBe('sideBySide');
  });
});
