import { joinDetails } from '../../domain/text/joinDetails';
import { type CardSection, type CardSectionId, type EmergencyCardText } from '../../i18n/formatEmergencyCard';
import type { PageLayout } from '../../platform/PdfPrinter';

// Lengths are in points. The printer runs no script, so sizes are chosen from estimates. No box has a
// fixed height: a low estimate makes the page longer and never hides text.

/** A bank card: ISO/IEC 7810 ID-1, 85.6 × 54 mm. The cut-out is two panels wide and folds to one. */
export const WALLET_PANEL = { width: 242.6, height: 153, padding: 8 };
export const LINE_HEIGHT = 1.3;
export const SHEET_COLUMN_GAP = 20;

const WALLET_FONT_SIZES = [9, 8, 7, 6.5];
const MIN_WALLET_FONT_SIZE = 6;
/** The type shrinks no further than this for a section that the cut-out can do without. */
const MIN_OPTIONAL_WALLET_FONT_SIZE = 7;
const SHEET_LAYOUTS: SheetLayout[] = [
  ...[13, 12, 11, 10, 9, 8].map((fontSize) => ({ fontSize, columnCount: 2 })),
  ...[8, 7.5, 7].map((fontSize) => ({ fontSize, columnCount: 3 })),
];
const SMALLEST_SHEET_LAYOUT: SheetLayout = { fontSize: 6.5, columnCount: 3 };
const MAX_SHORT_SECTION_LENGTH = 240;
/** The cutting instruction and the space above it. */
const WALLET_CAPTION_HEIGHT = 34;
/** WebKit prints a CSS length this much larger than Chromium. */
const WEBKIT_SCALE = 1.07;
const CHARACTER_WIDTH_RATIO = 0.53;
const FULL_WIDTH_PATTERN = /[\u2e80-\uffff]/g;

/** The cut-out grows until these fit. */
const REQUIRED_WALLET_SECTIONS: CardSectionId[] = [
  'allergies',
  'medicinesToAvoid',
  'rescueMedicines',
  'emergencyContacts',
  'currentMedicines',
];

/** The cut-out takes these where it has room left, in this order. */
const OPTIONAL_WALLET_SECTIONS: CardSectionId[] = [
  'emergencyNotes',
  'baselineTryptase',
  'triggers',
  'doctors',
  'medicinesTolerated',
];

export interface SheetLayout {
  fontSize: number;
  columnCount: number;
}

export interface WalletLayout {
  /** The number of panels from top to bottom. */
  rowCount: number;
  fontSize: number;
  sections: CardSection[];
}

export interface PrintLayout {
  sheet: SheetLayout;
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
    joinDetails(title, ...entries.flatMap((entry) => [entry.title, entry.detail])),
  );
  const headlineHeight = estimateHeight([card.diagnosis, card.fullName], fontSize * 1.4, width);
  const textHeight = estimateHeight([joinDetails(...card.identityLines), ...paragraphs], fontSize, width);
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

  for (const addedId of OPTIONAL_WALLET_SECTIONS) {
    const candidateSections = card.sections.filter(
      (section) => section.id === addedId || sections.includes(section),
    );
    if (canFit(candidateSections, MIN_OPTIONAL_WALLET_FONT_SIZE)) sections = candidateSections;
  }
  const fontSize = WALLET_FONT_SIZES.find((size) => canFit(sections, size)) ?? MIN_WALLET_FONT_SIZE;
  return { rowCount, fontSize, sections };
}

function listSheetParagraphs(section: CardSection): string[] {
  const entryTexts = section.entries.map(({ title, detail, note }) => joinDetails(title, detail, note));
  return [section.title, ...(isLabelSection(section) ? [joinDetails(...entryTexts)] : entryTexts)];
}

/** A short section stays in one column with its heading. */
export function isShortSection(section: CardSection): boolean {
  return listSheetParagraphs(section).join('').length <= MAX_SHORT_SECTION_LENGTH;
}

function estimateSheetHeight(
  card: EmergencyCardText,
  { fontSize, columnCount }: SheetLayout,
  width: number,
): number {
  const headlineHeight = estimateHeight([card.diagnosis, card.fullName], fontSize * 1.8, width);
  const detailsHeight = estimateHeight(
    [card.diagnosisDetails, joinDetails(...card.identityLines)],
    fontSize,
    width,
  );
  const headerSpacing = fontSize * 7;
  const columnWidth = (width - SHEET_COLUMN_GAP * (columnCount - 1)) / columnCount;
  const sectionsHeight = estimateHeight(card.sections.flatMap(listSheetParagraphs), fontSize, columnWidth);
  const sectionSpacing = card.sections.length * fontSize * 1.8;
  const columnImbalance = fontSize * 3;
  const columnHeight = (sectionsHeight + sectionSpacing) / columnCount + columnImbalance;
  return headerSpacing + headlineHeight + detailsHeight + columnHeight;
}

/** Returns the largest type with which the sheet and the cut-out share one page. */
export function choosePrintLayout(
  card: EmergencyCardText,
  { width, height, margin }: PageLayout,
): PrintLayout {
  const wallet = chooseWalletLayout(card);
  const sheetHeight = height - 2 * margin - WALLET_CAPTION_HEIGHT - wallet.rowCount * WALLET_PANEL.height;
  const sheet = SHEET_LAYOUTS.find(
    (layout) => estimateSheetHeight(card, layout, width - 2 * margin) <= sheetHeight,
  );
  return { wallet, sheet: sheet ?? SMALLEST_SHEET_LAYOUT };
}
