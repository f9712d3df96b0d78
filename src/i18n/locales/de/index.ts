import type { Dictionary } from '../en';
import { backup } from './backup';
import { calendar } from './calendar';
import { care } from './care';
import { common } from './common';
import { documents } from './documents';
import { emergency } from './emergency';
import { journal } from './journal';
import { medicines } from './medicines';
import { more } from './more';
import { numbers } from './numbers';
import { privacy } from './privacy';
import { profile } from './profile';
import { reminders } from './reminders';
import { report } from './report';
import { results } from './results';
import { startup } from './startup';
import { trends } from './trends';

export const de: Dictionary = {
  backup,
  calendar,
  care,
  common,
  documents,
  emergency,
  journal,
  medicines,
  more,
  numbers,
  privacy,
  profile,
  reminders,
  report,
  results,
  startup,
  trends,
};
