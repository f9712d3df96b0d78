import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

export function toComparisonKey(label: string): string {
  return label
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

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
  const queryKey = toComparisonKey(query);
  const matches = [...new Set(suggestions)]
    .filter((suggestion) => toComparisonKey(suggestion).includes(queryKey))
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
