import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../domain/attachments/attachment';
import { useThumbnailUri } from '../../hooks/journal/useAttachments';
import { RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

interface ThumbnailProps {
  /** Must be an image. */
  attachment: Attachment;
  /** The side of the square. */
  size: number;
}

/** Decorative: name the photo in the label of the control or row around it. */
export function Thumbnail({ attachment, size }: ThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: uri, isError } = useThumbnailUri(attachment);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" recyclingKey={uri} style={StyleSheet.absoluteFill} />
      ) : (
        isError && <Icon icon={ImageOff} color="onSurfaceVariant" />
      )}
    </View>
  );
}

function createStyles({ colors, borderWidth }: Theme) {
  return StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      borderWidth,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surfaceVariant,
    },
  });
}
