import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import {
  MAX_PDF_ZOOM,
  MIN_PDF_ZOOM,
  type PdfPosition,
  type PdfViewerCommand,
} from '../../platform/pdfViewerProtocol';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const ZOOM_STEP = 1.5;

interface PdfControlsProps {
  position: PdfPosition;
  onCommand: (command: PdfViewerCommand) => void;
}

/** The page counter and the zoom buttons, floating over the bottom of the pages. */
export function PdfControls({ position, onCommand }: PdfControlsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { documents, journal, common } = useLocalization().text;
  const { pageNumber, pageCount, zoom } = position;
  return (
    <View style={styles.controls}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronUp}
          variant="plain"
          label={documents.viewer.previousPage}
          isDisabled={pageNumber <= 1}
          onPress={() => onCommand({ type: 'showPage', pageNumber: pageNumber - 1 })}
        />
        <AppText
          variant="label"
          isTabular
          aria-live="polite"
          accessibilityLabel={`${documents.viewer.pageLabel} ${common.countOfTotal(pageNumber, pageCount)}`}
          style={styles.counter}
        >
          {common.countOfTotal(pageNumber, pageCount)}
        </AppText>
        <IconButton
          icon={ChevronDown}
          variant="plain"
          label={documents.viewer.nextPage}
          isDisabled={pageNumber >= pageCount}
          onPress={() => onCommand({ type: 'showPage', pageNumber: pageNumber + 1 })}
        />
      </View>
      <IconButton
        icon={ZoomOut}
        label={journal.zoom.out}
        isDisabled={zoom <= MIN_PDF_ZOOM}
        onPress={() => onCommand({ type: 'multiplyZoom', factor: 1 / ZOOM_STEP })}
      />
      <IconButton
        icon={ZoomIn}
        label={journal.zoom.in}
        isDisabled={zoom >= MAX_PDF_ZOOM}
        onPress={() => onCommand({ type: 'multiplyZoom', factor: ZOOM_STEP })}
      />
    </View>
  );
}

function createStyles({ colors, borderWidth }: Theme) {
  return StyleSheet.create({
    controls: {
      position: 'absolute',
      left: SPACING.screen + SPACING.sm,
      right: SPACING.screen + SPACING.sm,
      bottom: SPACING.md,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      pointerEvents: 'box-none',
    },
    pager: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      marginRight: 'auto',
      borderRadius: RADIUS.sheet,
      borderWidth,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    counter: { flexShrink: 1, textAlign: 'center' },
  });
}
