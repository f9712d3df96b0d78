import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { useOverlayController } from '../../../hooks/useOverlayController';

/** Renders `children` in the `OverlayProvider`. They see the contexts above it, and the screen's navigation. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const { setLayer, removeLayer } = useOverlayController();
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    setLayer(id, <NavigationContext value={navigation}>{children}</NavigationContext>);
  }, [children, id, navigation, setLayer]);
  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  return null;
}
