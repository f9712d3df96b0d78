import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { deduplicateLabels } from '../../../domain/text/labels';
import { toSearchText } from '../../../domain/text/searchText';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  /** Only the suggestions that contain it are shown, whatever their case and accents. */
  query: string;
  maxCount?: number;
  icon?: LucideIcon;
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({
  suggestions,
  query,
  maxCount = 6,
  icon,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const searchText = toSearchText(query.trim());
  const matches = deduplicateLabels(suggestions)
    .filter((suggestion) => toSearchText(suggestion).includes(searchText))
    .slice(0, maxCount);
  if (matches.length === 0) return null;
  return (
    <ChipGroup>
      {matches.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} icon={icon} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipGroup>
  );
}
