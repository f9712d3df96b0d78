import type { EmergencyCard } from '../../domain/emergency/emergencyCard';
import { joinDetails } from '../../domain/text/joinDetails';
import type { Localization } from '../../i18n/createLocalization';
import {
  formatEmergencyCard,
  type CardEntry,
  type CardSection,
  type EmergencyCardText,
} from '../../i18n/formatEmergencyCard';
import { createPdfFile } from '../pdf/createPdfFile';
import { html, renderLiteralText, type HtmlValue, type Markup } from '../pdf/html';
import { getPageLayout } from '../pdf/pageLayout';
import { renderPrintDocument, type PrintDocument } from '../pdf/renderPrintDocument';
import type { Services } from '../Services';
import { choosePrintLayout, isLabelSection, isShortSection, type WalletLayout } from './printLayout';
import { createPrintStyles } from './printStyles';

type EmergencyLabels = Localization['text']['emergency'];

function joinMarkup(parts: Markup[]): HtmlValue {
  return parts.map((part, index) => [index > 0 && '\u00a0· ', part]);
}

function renderParagraph(className: string, text: string): HtmlValue {
  return text !== '' && html`<p class="${className}">${renderLiteralText(text)}</p>`;
}

function renderDetail({ detail, isExpired, phone }: CardEntry): HtmlValue {
  return detail && [' ', html`<span class="${isExpired && 'expired'} ${phone && 'phone'}">${detail}</span>`];
}

function renderSheetEntry(entry: CardEntry): Markup {
  const note = entry.note && [' ', html`<span class="muted">(${renderLiteralText(entry.note)})</span>`];
  return html`<p class="entry"><b>${renderLiteralText(entry.title)}</b>${renderDetail(entry)}${note}</p>`;
}

function renderSheetSection(section: CardSection): Markup {
  const content = isLabelSection(section)
    ? html`<p>${joinMarkup(section.entries.map(({ title }) => renderLiteralText(title)))}</p>`
    : section.entries.map(renderSheetEntry);
  return html`<section class="${isShortSection(section) && 'unbroken'}">
    <h2>${section.title}</h2>
    ${content}
  </section>`;
}

function renderSheet(labels: EmergencyLabels, card: EmergencyCardText, dateText: string): Markup {
  return html`<div class="sheet">
    <header>
      <p class="banner"><b>${labels.medicalAlert}</b> ${joinDetails(labels.enteredByPatient, dateText)}</p>
      <div class="identity">
        <h1>${renderLiteralText(card.diagnosis)}</h1>
        ${renderParagraph('muted', card.diagnosisDetails)} ${renderParagraph('name', card.fullName)}
        ${renderParagraph('', joinDetails(...card.identityLines))}
      </div>
    </header>
    <main>${card.sections.map(renderSheetSection)}</main>
  </div>`;
}

function renderWalletSection(section: CardSection): Markup {
  const { title, entries } = section;
  const entryMarkups = entries.map((entry) => html`${renderLiteralText(entry.title)}${renderDetail(entry)}`);
  return html`<p class="section ${isShortSection(section) && 'unbroken'}">
    <b class="label">${title}</b> ${joinMarkup(entryMarkups)}
  </p>`;
}

function renderWallet(
  labels: EmergencyLabels,
  card: EmergencyCardText,
  { rowCount, sections }: WalletLayout,
  dateText: string,
): Markup {
  const omittedTitles = card.sections
    .filter((section) => !sections.includes(section))
    .map(({ title }) => title);
  const foldPercents = Array.from({ length: rowCount - 1 }, (_, index) => (100 * (index + 1)) / rowCount);
  return html`<div class="cutout">
    <p class="instruction muted">${labels.cutAndFold}</p>
    <div class="wallet">
      <div class="panels">
        <div class="unbroken">
          <p class="banner"><b>${labels.medicalAlert}</b> ${dateText}</p>
          ${renderParagraph('headline', card.diagnosis)} ${renderParagraph('headline', card.fullName)}
          ${renderParagraph('', joinDetails(...card.identityLines))}
        </div>
        ${sections.map(renderWalletSection)}
        ${omittedTitles.length > 0 && renderParagraph('section muted', labels.onFullSheet(omittedTitles.join(', ')))}
      </div>
      <div class="fold"></div>
      ${foldPercents.map((percent) => html`<div class="fold-marks" style="top: ${percent}%"></div>`)}
    </div>
  </div>`;
}

/** Returns the full sheet with a wallet cut-out below it. Content that no type size fits flows on to another page. */
export function renderEmergencyCard(localization: Localization, card: EmergencyCard): PrintDocument {
  const labels = localization.text.emergency;
  const cardText = formatEmergencyCard(localization, card);
  const dateText = localization.formatDate(card.date);
  const page = getPageLayout(localization.locale.regionCode);
  const layout = choosePrintLayout(cardText, page);
  return renderPrintDocument(localization, {
    title: labels.title,
    styles: createPrintStyles(layout, page),
    body: html`${renderSheet(labels, cardText, dateText)}
    ${renderWallet(labels, cardText, layout.wallet, dateText)}`,
  });
}

/** Resolves to the `FileStore` path of a temporary PDF. */
export function createEmergencyCardPdf(
  services: Services,
  localization: Localization,
  card: EmergencyCard,
): Promise<string> {
  const document = renderEmergencyCard(localization, card);
  return createPdfFile(services, { document, baseName: localization.text.emergency.title });
}
