import type { Dictionary } from '../en';

export const profile: Dictionary['profile'] = {};
