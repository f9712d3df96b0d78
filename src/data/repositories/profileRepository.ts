import type { Profile } from '../../domain/profile/profile';
import { SingletonTable } from '../db/SingletonTable';

export const profileTable = new SingletonTable<Profile>('profile');
