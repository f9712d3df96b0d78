import type { ReactElement } from 'react';
import { SuggestionChips } from './SuggestionChips';
import { TextField, type TextFieldProps } from './TextField';

export interface SuggestionFieldProps extends Omit<TextFieldProps, 'children'> {
  suggestions: readonly string[];
  maxSuggestionCount?: number;
  /** Called after a chip has set the text, for example to fill in a related field. */
  onSuggestionSelect?: (suggestion: string) => void;
}

/** Free text, with chips for the `suggestions` that match it. */
export function SuggestionField({
  suggestions,
  maxSuggestionCount,
  onSuggestionSelect,
  ...textFieldProps
}: SuggestionFieldProps): ReactElement {
  const { value, onChangeText } = textFieldProps;

  function handleSelect(suggestion: string): void {
    onChangeText(suggestion);
    onSuggestionSelect?.(suggestion);
  }

  return (
    <TextField {...textFieldProps}>
      <SuggestionChips
        suggestions={suggestions.filter((suggestion) => suggestion !== value)}
        query={value}
        maxCount={maxSuggestionCount}
        onSelect={handleSelect}
      />
    </TextField>
  );
}
