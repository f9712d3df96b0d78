import type { Dictionary } from '../en';

export const calendar: Dictionary['calendar'] = {};
