import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../domain/attachments/attachment';
import {
  CROP_EDGES,
  FULL_BOUNDS,
  toCropRectangle,
  trimEdge,
  type CropBounds,
  type CropEdge,
} from '../../../domain/attachments/crop';
import { useDevice } from '../../../hooks/useDevice';
import { useLocalization } from '../../../hooks/useLocalization';
import type { CropRectangle } from '../../../platform/ImageEncoder';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Backdrop } from '../../ui/overlay/Backdrop';
import { Portal } from '../../ui/overlay/Portal';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackScreen } from '../../ui/StackScreen';
import { CONTENT_COLUMN_STYLE } from '../../ui/surfaceStyles';
import { CropFrame } from './CropFrame';

const BUTTON_STEP = 0.05;

interface PhotoCropperProps {
  photo: Attachment;
  onCrop: (crop: CropRectangle) => void;
  onRemove: () => void;
  /** Called after `onCrop` or `onRemove`, and on cancel. */
  onClose: () => void;
}

function CropperContent({ photo, onCrop, onRemove, onClose }: PhotoCropperProps): ReactElement {
  const { fileStore } = useDevice();
  const { common, journal } = useLocalization().text;
  const [bounds, setBounds] = useState(FULL_BOUNDS);
  const [edge, setEdge] = useState<CropEdge>('left');
  // An imported attachment may have no dimensions until its image has loaded.
  const [imageSize, setImageSize] = useState({ width: photo.width ?? 1, height: photo.height ?? 1 });
  const crop = toCropRectangle(bounds, imageSize);

  function describeBounds({ left, top, right, bottom }: CropBounds): string {
    return journal.crop.keptArea(Math.round((right - left) * 100), Math.round((bottom - top) * 100));
  }

  function stepEdge(distance: number): void {
    const nextBounds = trimEdge(bounds, edge, distance);
    setBounds(nextBounds);
    AccessibilityInfo.announceForAccessibility(describeBounds(nextBounds));
  }

  function handleDone(): void {
    if (crop) onCrop(crop);
    onClose();
  }

  function handleRemove(): void {
    onRemove();
    onClose();
  }

  return (
    <StackScreen
      title={journal.crop.title}
      leading="close"
      onBack={onClose}
      actions={<IconButton icon={Trash2} color="error" label={journal.photo.remove} onPress={handleRemove} />}
      isScrollable={false}
      isFullWidth
      footer={<Button label={common.done} onPress={handleDone} />}
    >
      <CropFrame
        uri={fileStore.getUri(photo.fileUri)}
        imageSize={imageSize}
        bounds={bounds}
        accessibilityLabel={describeBounds(bounds)}
        onImageLoad={(loadedSize) =>
          (photo.width === null || photo.height === null) && setImageSize(loadedSize)
        }
        onChange={setBounds}
      />
      <ScrollView style={styles.controls} contentContainerStyle={styles.controlsContent}>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {journal.crop.hint}
        </AppText>
        <SegmentedControl
          role="radio"
          accessibilityLabel={journal.crop.edge}
          options={CROP_EDGES.map((value) => ({ value, label: journal.crop.edges[value] }))}
          value={edge}
          onChange={setEdge}
        />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            isCompact
            label={journal.crop.trim}
            onPress={() => stepEdge(BUTTON_STEP)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            isCompact
            label={journal.crop.extend}
            isDisabled={bounds[edge] === FULL_BOUNDS[edge]}
            onPress={() => stepEdge(-BUTTON_STEP)}
            style={styles.button}
          />
          <IconButton
            icon={RotateCcw}
            label={journal.crop.reset}
            isDisabled={!crop}
            onPress={() => setBounds(FULL_BOUNDS)}
          />
        </View>
      </ScrollView>
    </StackScreen>
  );
}

/** Covers the editor, to crop or remove one photo. */
export function PhotoCropper(props: PhotoCropperProps): ReactElement {
  const { title } = useLocalization().text.journal.crop;
  return (
    <Portal>
      <Backdrop onDismiss={props.onClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={props.onClose}
        style={StyleSheet.absoluteFill}
      >
        <CropperContent {...props} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, maxHeight: '50%' },
  controlsContent: { ...CONTENT_COLUMN_STYLE, gap: SPACING.sm, padding: SPACING.screen, paddingTop: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
