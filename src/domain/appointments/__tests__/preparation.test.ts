import { buildAppointment } from '../../../../test/builders';
import { appendItems, listCarryTargets } from '../preparation';

const newItem = { id: 'new', text: 'Bring the scan', done: false };

it('does not append an item that is already open', () => {
  const items = [{ id: 'open', text: 'bring the scan', done: false }];

  expect(appendItems(items, [newItem])).toEqual(items);
});

it('appends an item again once it is done', () => {
  const doneItem = { ...newItem, id: 'done', done: true };

  expect(appendItems([doneItem], [newItem])).toEqual([doneItem, newItem]);
});

it('offers the appointments with the same doctor first', () => {
  const source = buildAppointment({ doctorId: 'allergist' });
  const otherDoctorVisit = buildAppointment({ doctorId: 'haematologist' });
  const sameDoctorVisit = buildAppointment({ doctorId: 'allergist' });

  expect(listCarryTargets(source, [source, otherDoctorVisit, sameDoctorVisit])).toEqual([
    sameDoctorVisit,
    otherDoctorVisit,
  ]);
});
