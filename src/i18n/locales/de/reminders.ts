import type { Dictionary } from '../en';

export const reminders: Dictionary['reminders'] = {
  system: {
    medicineChannel: 'Erinnerungen an Medikamente',
    generalChannel: 'Termine und Verfallsdaten',
    takenAction: 'Genommen',
  },
  notification: {
    dose: (medicines) => `Zeit für ${medicines}`,
    hiddenDose: 'Zeit für Ihr Medikament',
    hiddenDoses: 'Zeit für Ihre Medikamente',
    skipIfTaken: 'Schon genommen? Dann ignorieren Sie diese Erinnerung.',
    appointment: 'Terminerinnerung',
    appointmentWith: (doctor) => `Termin bei ${doctor}`,
    hiddenMedicine: 'Eines Ihrer Medikamente',
    expiry: (medicine, dayCount) =>
      dayCount === 0 ? `${medicine} läuft heute ab` : `${medicine} läuft in ${dayCount} Tagen ab`,
    expiryBody: 'Denken Sie an den Ersatz.',
    refreshTitle: 'Öffnen Sie Mastlight für weitere Erinnerungen',
    refreshBody: 'Ihre nächsten Erinnerungen werden gestellt, sobald Sie die App öffnen.',
  },
  notificationsOff: 'Mitteilungen aus',
  notificationsOffMessage:
    'Ihre Erinnerungen sind gespeichert, erreichen Sie aber erst, wenn Mitteilungen eingeschaltet sind.',
  turnOn: 'Mitteilungen einschalten',
  inexactTitle: 'Erinnerungen können sich verspäten',
  inexactMessage:
    'Erlauben Sie Mastlight Wecker und Erinnerungen, sonst kommen sie bis zu eine Stunde zu spät.',
  allowAlarms: 'Wecker erlauben',
  failedTitle: 'Einige Erinnerungen sind nicht gestellt',
  failedMessage: 'Ihre Daten sind gespeichert, aber dieses Gerät hat nicht alle Erinnerungen angenommen.',
  treatmentMissing: 'Dieses Medikament wurde gelöscht. Es wurde keine Einnahme notiert.',
};
