import type { Doctor } from '../../domain/doctors/doctor';
import { RecordTable } from '../db/RecordTable';

export const doctorTable = new RecordTable<Doctor>({
  name: 'doctors',
  columns: {
    id: 'plain',
    name: 'plain',
    specialty: 'plain',
    phone: 'plain',
    email: 'plain',
    address: 'plain',
    notes: 'plain',
  },
});
