import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';
import { Portal } from './overlay/Portal';
import { SheetPanel, type SheetPanelProps } from './overlay/SheetPanel';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const { onClose } = panelProps;

  // The sheet is drawn above the navigator, so it would otherwise cover the next screen.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  if (!isOpen) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
