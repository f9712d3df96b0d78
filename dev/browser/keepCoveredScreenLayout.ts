import { addStyleSheet } from './addStyleSheet';

/**
 * A phone keeps the layout of a screen that another covers. React Navigation's browser build sets `display: none`,
 * under which FlashList measures a height of 0 and loses its scroll position.
 */
export function keepCoveredScreenLayout(): void {
  addStyleSheet(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
  );
}
