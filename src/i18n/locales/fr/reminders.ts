import type { Dictionary } from '../en';

export const reminders: Dictionary['reminders'] = {
  system: {
    medicineChannel: 'Rappels de médicaments',
    generalChannel: 'Rendez-vous et dates de péremption',
    takenAction: 'Pris',
  },
  notification: {
    dose: (medicines) => `C’est l’heure de prendre ${medicines}`,
    hiddenDose: 'C’est l’heure de votre médicament',
    hiddenDoses: 'C’est l’heure de vos médicaments',
    skipIfTaken: 'Ignorez ce rappel si la prise est déjà faite.',
    appointment: 'Rappel de rendez-vous',
    appointmentWith: (doctor) => `Rendez-vous avec ${doctor}`,
    hiddenMedicine: 'Un de vos médicaments',
    expiry: (medicine, dayCount) =>
      dayCount === 0 ? `${medicine} expire aujourd’hui` : `${medicine} expire dans ${dayCount} jours`,
    expiryBody: 'Pensez à le remplacer.',
    refreshTitle: 'Ouvrez Mastlight pour garder vos rappels',
    refreshBody: 'Vos prochains rappels sont programmés dès que vous ouvrez l’application.',
  },
  notificationsOff: 'Notifications désactivées',
  notificationsOffMessage:
    'Vos rappels sont enregistrés, mais vous ne les recevrez qu’une fois les notifications activées.',
  turnOn: 'Activer les notifications',
  inexactTitle: 'Les rappels peuvent être en retard',
  inexactMessage:
    'Autorisez les alarmes et rappels pour Mastlight, sinon ils peuvent avoir jusqu’à une heure de retard.',
  allowAlarms: 'Autoriser les alarmes',
  failedTitle: 'Certains rappels ne sont pas programmés',
  failedMessage: 'Vos données sont enregistrées, mais cet appareil n’a pas accepté tous les rappels.',
  treatmentMissing: 'Ce médicament a été supprimé\u00a0: aucune prise n’a été notée.',
};
