import type { Dictionary } from '../en';

export const documents: Dictionary['documents'] = {};
