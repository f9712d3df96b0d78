import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface FoldedSectionProps {
  title: string;
  /** What the fields hold, or what they are for while they are empty. */
  summary?: string;
  icon?: LucideIcon;
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that the error of a field inside it is seen. */
  hasError?: boolean;
  children: ReactNode;
}

export function FoldedSection({
  title,
  summary,
  icon,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: FoldedSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasLargeText = useHasLargeText();
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <View style={styles.section}>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={summary}
          numberOfLines={hasLargeText ? undefined : 2}
          hasCompactEnds
          aria-expanded={isExpanded}
          leading={icon && !hasLargeText && <IconTile icon={icon} />}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="onSurfaceVariant" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg },
});
