import {
  joinCardParts,
  type CardSection,
  type CardSectionId,
  type EmergencyCardText,
} from '../../i18n/formatEmergencyCard';
import type { PageLayout } from '../../platform/PdfPrinter';

// Lengths are in points. The printer runs no script, so sizes are chosen from estimates. No box has a
// fixed height: a low estimate makes the page longer and never hides text.

/** A bank card: ISO/IEC 7810 ID-1, 85.6 × 54 mm. The cut-out is two panels wide and folds to one. */
export const WALLET_PANEL = { width: 242.6, height: 153, padding: 8 };
export const LINE_HEIGHT = 1.3;
export const SHEET_COLUMN_GAP = 20;

const WALLET_FONT_SIZES = [9, 8, 7, 6.5];
const MIN_WALLET_FONT_SIZE = 6;
const SHEET_FONT_SIZES = [13, 12, 11, 10, 9, 8, 7.5];
const MIN_SHEET_FONT_SIZE = 7;
/** The cutting instruction and the space above it. */
const WALLET_CAPTION_HEIGHT = 34;
/** WebKit prints a CSS length this much larger than Chromium. */
const WEBKIT_SCALE = 1.07;
const CHARACTER_WIDTH_RATIO = 0.53;
const FULL_WIDTH_PATTERN = /[\u2e80-\uffff]/g;

/** The cut-out grows until these fit. It takes the other sections only where it has room left. */
const REQUIRED_WALLET_SECTIONS: CardSectionId[] = [
  'allergies',
  'medicinesToAvoid',
  'rescueMedicines',
  'emergencyContacts',
  'currentMedicines',
];

export interface WalletLayout {
  /** The number of panels from top to bottom. */
  rowCount: number;
  fontSize: number;
  sections: CardSection[];
}

export interface PrintLayout {
  sheetFontSize: number;
  wallet: WalletLayout;
}

/** A section of bare labels runs on as one paragraph. */
export function isLabelSection({ entries }: CardSection): boolean {
  return entries.every(({ detail, note }) => !detail && !note);
}

function estimateHeight(paragraphs: readonly string[], fontSize: number, width: number): number {
  const printedSize = fontSize * WEBKIT_SCALE;
  const charactersPerLine = width / (printedSize * CHARACTER_WIDTH_RATIO);
  const lineCount = paragraphs
    .filter((paragraph) => paragraph !== '')
    .flatMap((paragraph) => paragraph.replace(FULL_WIDTH_PATTERN, '..').split('\n'))
    .reduce((total, line) => total + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
  return lineCount * printedSize * LINE_HEIGHT;
}

function estimateWalletHeight(card: EmergencyCardText, sections: CardSection[], fontSize: number): number {
  const width = WALLET_PANEL.width - 2 * WALLET_PANEL.padding;
  const paragraphs = sections.map(({ title, entries }) =>
    joinCardParts(title, ...entries.flatMap((entry) => [entry.title, entry.detail])),
  );
  const headlineHeight = estimateHeight([card.diagnosis, card.fullName], fontSize * 1.4, width);
  const textHeight = estimateHeight([card.identityDetails, ...paragraphs], fontSize, width);
  const bannerAndFooterHeight = fontSize * 7;
  const contentHeight =
    bannerAndFooterHeight + headlineHeight + textHeight + sections.length * fontSize * 0.5;
  return contentHeight / 2 + 2 * WALLET_PANEL.padding;
}

function chooseWalletLayout(card: EmergencyCardText): WalletLayout {
  let sections = card.sections.filter(({ id }) => REQUIRED_WALLET_SECTIONS.includes(id));
  const rowCount = Math.ceil(
    estimateWalletHeight(card, sections, MIN_WALLET_FONT_SIZE) / WALLET_PANEL.height,
  );
  const canFit = (candidateSections: CardSection[], fontSize: number): boolean =>
    estimateWalletHeight(card, candidateSections, fontSize) <= rowCount * WALLET_PANEL.height;

  for (const addedSection of card.sections) {
    const candidateSections = card.sections.filter(
      (section) => section === addedSection || sections.includes(section),
    );
    if (canFit(candidateSections, MIN_WALLET_FONT_SIZE)) sections = candidateSections;
  }
  const fontSize = WALLET_FONT_SIZES.find((size) => canFit(sections, size)) ?? MIN_WALLET_FONT_SIZE;
  return { rowCount, fontSize, sections };
}

function listSheetParagraphs(section: CardSection): string[] {
  const entryTexts = section.entries.map(({ title, detail, note }) => joinCardParts(title, detail, note));
  return [section.title, ...(isLabelSection(section) ? [joinCardParts(...entryTexts)] : entryTexts)];
}

function estimateSheetHeight(card: EmergencyCardText, fontSize: number, width: number): number {
  const headlineHeight = estimateHeight([card.diagnosis, card.fullName], fontSize * 1.8, width);
  const detailsHeight = estimateHeight([card.diagnosisDetails, card.identityDetails], fontSize, width);
  const headerSpacing = fontSize * 7;
  const columnWidth = (width - SHEET_COLUMN_GAP) / 2;
  const sectionsHeight = estimateHeight(card.sections.flatMap(listSheetParagraphs), fontSize, columnWidth);
  const sectionSpacing = card.sections.length * fontSize * 1.8;
  return headerSpacing + headlineHeight + detailsHeight + (sectionsHeight + sectionSpacing) / 2;
}

/** Returns the largest type with which the sheet and the cut-out share one page. */
export function choosePrintLayout(
  card: EmergencyCardText,
  { width, height, margin }: PageLayout,
): PrintLayout {
  const wallet = chooseWalletLayout(card);
  const sheetHeight = height - 2 * margin - WALLET_CAPTION_HEIGHT - wallet.rowCount * WALLET_PANEL.height;
  const sheetFontSize = SHEET_FONT_SIZES.find(
    (size) => estimateSheetHeight(card, size, width - 2 * margin) <= sheetHeight,
  );
  return { wallet, sheetFontSize: sheetFontSize ?? MIN_SHEET_FONT_SIZE };
}
