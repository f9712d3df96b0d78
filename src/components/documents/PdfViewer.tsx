import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePdfViewer } from '../../hooks/documents/usePdfViewer';
import { useDevice } from '../../hooks/useDevice';
import { useLocalization } from '../../hooks/useLocalization';
import { LoadingState } from '../ui/LoadingState';
import { PdfControls } from './PdfControls';
import { PdfFailureState } from './PdfFailureState';

interface PdfViewerProps {
  /** A `FileStore` path. */
  path: string;
  title: string;
  /** Offered when the app's own viewer cannot show the file. */
  onOpenInSystemViewer: () => void;
}

/** Fills its parent. */
export function PdfViewer(props: PdfViewerProps): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PdfViewerAttempt
      key={`${props.path}:${retryCount}`}
      {...props}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

function PdfViewerAttempt({
  path,
  title,
  onOpenInSystemViewer,
  onRetry,
}: PdfViewerProps & { onRetry: () => void }): ReactElement {
  const { PdfViewerFrame } = useDevice();
  const { viewer } = useLocalization().text.documents;
  const { state, frameProps, sendCommand } = usePdfViewer(path);

  if (state.status === 'failed') {
    return (
      <PdfFailureState
        failure={state.failure}
        onRetry={onRetry}
        onOpenInSystemViewer={onOpenInSystemViewer}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <PdfViewerFrame {...frameProps} accessibilityLabel={title} />
      {state.status === 'open' ? (
        <PdfControls position={state.position} onCommand={sendCommand} />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState message={viewer.opening} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
