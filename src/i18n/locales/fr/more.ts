import type { Dictionary } from '../en';

export const more: Dictionary['more'] = {};
