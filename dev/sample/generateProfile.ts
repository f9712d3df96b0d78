import type { Profile } from '../../src/domain/profile/profile';
import type { SampleContext } from './SampleContext';

export function generateProfile(context: SampleContext): Profile {
  return {
    fullName: 'Alex Sample',
    birthDate: '1984-05-17',
    sex: 'female',
    bloodGroup: 'A+',
    weightKg: 64,
    diagnosis: 'systemicMastocytosis',
    diagnosisDate: '2021-03-09',
    diagnosisDetails: 'Indolent form, KIT D816V positive',
    history: 'Skin lesions since 2015. Anaphylaxis after a wasp sting in 2020. Osteopenia of the spine.',
    allergies: ['Wasp venom', 'Penicillin'],
    triggers: ['Heat', 'Stress', 'Alcohol', 'Exercise', 'Leftovers'],
    medicinesToAvoid: ['Ibuprofen', 'Codeine'],
    medicinesTolerated: ['Paracetamol', 'Lidocaine'],
    emergencyNotes: 'Two adrenaline pens are in the front pocket of my bag.',
    // Ofcom reserves these numbers for fiction.
    emergencyContacts: [
      { name: 'Sam Sample', phone: '+442079460123' },
      { name: 'Robin Sample', phone: '+442079460456' },
    ],
    updatedAt: context.getTimestamp(-30, '18:00'),
  };
}
