import { buildMarchDocument } from '../../test/builders/invoiceDocuments';
import { renderInvoicesHtml } from './html';

test('markup and line breaks in every typed field stay text', () => {
  const markup = '<b>A &\nB</b>';
  const document = buildMarchDocument(
    { firstName: markup, parentName: markup, instrument: markup },
    { studioName: markup, contactPhone: markup, paymentInstructions: markup },
  );

  const { html } = renderInvoicesHtml([document]);

  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt; Chen');
});

test('lays out one article per student', () => {
  const { html } = renderInvoicesHtml([
    buildMarchDocument(),
    buildMarchDocument({ firstName: 'Leo' }),
  ]);

  expect(html.split('<article>').slice(1)).toEqual([
    expect.stringContaining('Mia Chen'),
    expect.stringContaining('Leo Chen'),
  ]);
});

test('takes the paper size from the studio locale', () => {
  expect(renderInvoicesHtml([buildMarchDocument({}, { locale: 'de-DE' })]).paperSize).toBe('A4');
});
