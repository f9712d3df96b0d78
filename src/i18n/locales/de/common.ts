import type { Dictionary } from '../en';

export const common: Dictionary['common'] = {};
