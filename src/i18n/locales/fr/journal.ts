import type { Dictionary } from '../en';

export const journal: Dictionary['journal'] = {};
