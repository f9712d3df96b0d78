import { useState } from 'react';
import { createId } from '../services/createId';

/** Returns one id for as long as the component is mounted, so that a repeated Save writes one record. */
export function useNewId(): string {
  return useState(createId)[0];
}
