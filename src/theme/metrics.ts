export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 16, cardGap: 10 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const MIN_ROW_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TABLET_WIDTH = 768;
export const MAX_FONT_SCALE = 2;
/** For titles, tab labels and other text that never scrolls away and would crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
