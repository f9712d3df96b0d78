import { object, string, type ObjectSchema } from 'yup';
import { idSchema, labelSchema, phoneSchema, textSchema } from '../records/fieldSchemas';

export interface Doctor {
  id: string;
  name: string;
  specialty: string;
  /** E.164. */
  phone: string | null;
  email: string | null;
  address: string;
  notes: string;
}

export const doctorSchema: ObjectSchema<Doctor> = object({
  id: idSchema,
  name: labelSchema,
  specialty: textSchema,
  phone: phoneSchema.nullable().default(null),
  email: string().nullable().default(null),
  address: textSchema,
  notes: textSchema,
}).strict();
