import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { createLocalization } from '../../../i18n/createLocalization';
import { html } from '../html';
import { renderPrintDocument, type PrintDocument } from '../renderPrintDocument';

function renderDocument(localeTag: keyof typeof LOCALES, footerText?: string): PrintDocument {
  const content = { title: 'Report', styles: '', body: html``, footerText };
  return renderPrintDocument(createLocalization('system', LOCALES[localeTag]), content);
}

describe('renderPrintDocument', () => {
  it.each([
    ['en-GB', 'size: 595pt 842pt'],
    ['en-US', 'size: 612pt 792pt'],
  ] as const)('uses the paper size of %s', (localeTag, expectedRule) => {
    expect(renderDocument(localeTag).html).toContain(expectedRule);
  });

  it('blocks every network request', () => {
    expect(renderDocument('en-GB').html).toContain('content="default-src &#39;none&#39;;');
  });

  it('keeps footerText inside its CSS string', () => {
    expect(renderDocument('en-GB', '"</style>').html).toContain('content: "\\22 \\3c \\2f style\\3e "');
  });
});
