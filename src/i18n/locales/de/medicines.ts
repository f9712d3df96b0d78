import type { Dictionary } from '../en';

export const medicines: Dictionary['medicines'] = {};
