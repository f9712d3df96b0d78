import { html } from '../html';

describe('html', () => {
  it('escapes an inserted string', () => {
    expect(html`${`<b>"a" & 'b'</b>`}`.source).toBe('&lt;b&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/b&gt;');
  });

  it('inserts nested markup without escaping it again', () => {
    expect(html`<b>${[html`<i>${'<'}</i>`, '>']}</b>`.source).toBe('<b><i>&lt;</i>&gt;</b>');
  });

  it('inserts 0, but nothing for null, undefined and false', () => {
    expect(html`${[0, null, undefined, false]}`.source).toBe('0');
  });

  it('keeps the whitespace of an inserted string', () => {
    expect(html`${'a\n\n  b'}`.source).toBe('a\n\n  b');
  });
});
