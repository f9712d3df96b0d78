import type { Control } from 'react-hook-form';
import type { ObservationFormValues } from '../../../domain/observations/observationForm';

/** Each field subscribes to its own value through `control`, so a change re-renders no other field. */
export interface FieldControl {
  control: Control<ObservationFormValues>;
}
