import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  HasOpenLayerContext,
  OverlayContext,
  type OverlayController,
  type ToastOptions,
} from '../../hooks/useOverlayController';
import { ConfirmDialog } from './overlay/ConfirmDialog';
import { Toast } from './overlay/Toast';

/**
 * Draws sheets, dialogs and toasts above `children`, and hides all but the top layer from screen readers.
 * They are ordinary views, because a native modal would also cover the app lock.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [layersById, setLayersById] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const controller = useMemo<OverlayController>(() => {
    function setLayer(id: string, content: ReactNode): void {
      setLayersById((layers) => new Map(layers).set(id, content));
    }
    return {
      setLayer,
      setDialogLayer: (id, options, onAnswer) =>
        setLayer(id, <ConfirmDialog {...options} onAnswer={onAnswer} />),
      removeLayer: (id) =>
        setLayersById((layers) => new Map([...layers].filter(([layerId]) => layerId !== id))),
      showToast: (options) => setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, options })),
    };
  }, []);

  return (
    <OverlayContext value={controller}>
      <View style={styles.root}>
        <View collapsable={false} aria-hidden={layersById.size > 0} style={styles.root}>
          <HasOpenLayerContext value={layersById.size > 0}>{children}</HasOpenLayerContext>
        </View>
        {[...layersById].map(([id, content], layerIndex) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={layerIndex < layersById.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
        {toast && <Toast key={toast.id} options={toast.options} onHide={hideToast} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
