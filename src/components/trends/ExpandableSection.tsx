import { useState, type ReactElement, type ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { joinLabels } from '../ui/joinLabels';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptySection } from './EmptySection';

const COLLAPSED_ITEM_COUNT = 5;

interface ExpandableSectionProps<Item> {
  title: string;
  info?: string;
  items: readonly Item[];
  /** Without it, a section that has no items renders nothing. */
  emptyMessage?: string;
  children: (visibleItems: readonly Item[]) => ReactNode;
}

/** Shows the first few `items`, and all of them on request. */
export function ExpandableSection<Item>({
  title,
  info,
  items,
  emptyMessage,
  children,
}: ExpandableSectionProps<Item>): ReactElement | null {
  const { trends } = useLocalization().text;
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return emptyMessage ? (
      <>
        <SectionHeader title={title} info={info} />
        <EmptySection message={emptyMessage} />
      </>
    ) : null;
  }

  const label = isExpanded ? trends.showFewer : trends.showAll(items.length);
  const action = {
    label,
    accessibilityLabel: joinLabels(label, title),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={title}
        info={info}
        action={items.length > COLLAPSED_ITEM_COUNT ? action : undefined}
      />
      {children(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT))}
    </>
  );
}
