import type { Dictionary } from '../en';

export const trends: Dictionary['trends'] = {};
