import type { Dictionary } from '../en';

export const emergency: Dictionary['emergency'] = {};
