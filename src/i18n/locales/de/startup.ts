import type { Dictionary } from '../en';

export const startup: Dictionary['startup'] = {};
