import { createTestDevice } from '../../../../test/createTestDevice';
import { trackSystemDialogs } from '../trackSystemDialogs';

it('reports a dialog until its call resolves', async () => {
  const { trackedServices, isSystemDialogOpen } = trackSystemDialogs(createTestDevice());

  const pick = trackedServices.photoSource.takePhoto();
  const wasOpenDuringCall = isSystemDialogOpen();
  await pick;

  expect([wasOpenDuringCall, isSystemDialogOpen()]).toEqual([true, false]);
});

it('reports no dialog after a call rejects', async () => {
  const device = createTestDevice();
  jest.spyOn(device.filePicker, 'pickDocument').mockRejectedValue(new Error('picker crashed'));
  const { trackedServices, isSystemDialogOpen } = trackSystemDialogs(device);

  await expect(trackedServices.filePicker.pickDocument()).rejects.toThrow('picker crashed');

  expect(isSystemDialogOpen()).toBe(false);
});
