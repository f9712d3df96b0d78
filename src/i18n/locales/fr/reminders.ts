import type { Dictionary } from '../en';

export const reminders: Dictionary['reminders'] = {};
