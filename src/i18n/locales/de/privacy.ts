import type { Dictionary } from '../en';

export const privacy: Dictionary['privacy'] = {};
