import type { Dictionary } from '../en';

export const care: Dictionary['care'] = {};
