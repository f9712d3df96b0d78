import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../domain/attachments/attachment';
import { MAX_PHOTO_COUNT } from '../../../domain/observations/observation';
import { usePhotoActions, type PhotoActionOptions } from '../../../hooks/journal/usePhotoActions';
import { useDevice } from '../../../hooks/useDevice';
import { useLocalization } from '../../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { useStyles, useTheme } from '../../../theme/useTheme';
import { Field } from '../../ui/fields/Field';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { getSurfaceStyle } from '../../ui/surfaceStyles';
import { Touchable } from '../../ui/Touchable';
import { PhotoCropper } from '../crop/PhotoCropper';
import { Thumbnail } from '../Thumbnail';

const TILE_SIZE = 65;

export interface PhotosFieldProps extends PhotoActionOptions {
  isEncoding: boolean;
}

export function PhotosField({ isEncoding, ...options }: PhotosFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { linkOpener } = useDevice();
  const { common, journal } = useLocalization().text;
  const photos = useWatch({ control: options.form.control, name: 'photos' });
  const { problem, addPhotos, applyCrop, removePhoto } = usePhotoActions(options);
  const [openPhoto, setOpenPhoto] = useState<Attachment | null>(null);
  const isDenied = problem === 'cameraDenied' || problem === 'libraryDenied';

  return (
    <Field
      label={journal.photos}
      caption={photos.length > 0 ? common.countOfTotal(photos.length, MAX_PHOTO_COUNT) : undefined}
      hint={photos.length > 0 ? journal.photo.editHint : undefined}
    >
      {problem && (
        <Notice
          tone="error"
          message={journal.photo.problems[problem]}
          action={
            isDenied
              ? { label: common.openSettings, onPress: () => void linkOpener.openAppSettings() }
              : undefined
          }
        />
      )}
      <View style={styles.tiles}>
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.id}
            aria-label={journal.photoPosition(photoIndex + 1, photos.length)}
            accessibilityHint={journal.photo.editHint}
            isDisabled={isEncoding}
            onPress={() => setOpenPhoto(photo)}
          >
            <Thumbnail attachment={photo} size={TILE_SIZE} />
          </Touchable>
        ))}
        {isEncoding && (
          <View accessible role="progressbar" aria-label={journal.photo.adding} style={styles.tile}>
            <ActivityIndicator aria-hidden color={colors.primaryText} />
          </View>
        )}
        {!isEncoding && photos.length < MAX_PHOTO_COUNT && (
          <>
            <Touchable
              aria-label={journal.photo.take}
              onPress={() => addPhotos('camera')}
              style={styles.tile}
            >
              <Icon icon={Camera} color="primaryText" size={24} />
            </Touchable>
            <Touchable
              aria-label={journal.photo.choose}
              onPress={() => addPhotos('library')}
              style={styles.tile}
            >
              <Icon icon={Images} color="primaryText" size={24} />
            </Touchable>
          </>
        )}
      </View>
      {openPhoto && (
        <PhotoCropper
          photo={openPhoto}
          onCrop={(crop) => applyCrop(openPhoto, crop)}
          onRemove={() => removePhoto(openPhoto)}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </Field>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
      ...getSurfaceStyle(theme, RADIUS.control),
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderStyle: 'dashed',
      borderColor: theme.colors.outline,
    },
  });
}
