import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import type { LabeledAction } from './LabeledAction';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: LabeledAction;
  /** An explanation that an info button opens in a sheet. */
  info?: string;
  /** Set in a virtualised list, whose items have no gap between them. */
  isListItem?: boolean;
}

export function SectionHeader({
  title,
  caption,
  action,
  info,
  isListItem = false,
}: SectionHeaderProps): ReactElement {
  const { text } = useLocalization();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  return (
    <View style={[styles.header, isListItem && styles.listItem]}>
      <View style={styles.titleRow}>
        <AppText variant="section" isHeading style={styles.title}>
          {title}
        </AppText>
        {info !== undefined && (
          <View style={styles.infoButton}>
            <IconButton
              icon={Info}
              variant="plain"
              label={text.common.aboutTopic(title)}
              onPress={() => setIsInfoOpen(true)}
            />
            <Sheet isOpen={isInfoOpen} onClose={() => setIsInfoOpen(false)} title={title}>
              <AppText>{info}</AppText>
            </Sheet>
          </View>
        )}
      </View>
      {caption ? (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin tightens the header against its card while its controls keep a full touch target.
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.cardGap,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  listItem: { marginTop: 6, marginBottom: 0 },
  titleRow: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, paddingVertical: SPACING.sm },
  caption: { paddingVertical: SPACING.xs },
  infoButton: { marginLeft: -SPACING.xs },
  action: { marginHorizontal: -SPACING.xs, justifyContent: 'flex-end' },
});
