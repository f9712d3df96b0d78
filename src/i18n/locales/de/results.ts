import type { Dictionary } from '../en';

export const results: Dictionary['results'] = {};
