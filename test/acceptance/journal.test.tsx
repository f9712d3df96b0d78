import { screen, waitFor } from '@testing-library/react-native';
import { loadFrequentSymptoms } from '../../src/services/observations/frequentSymptomService';
import { buildFrequentSymptom } from '../builders';
import { listStoredObservations } from '../journal';
import { pressControl, renderApp, withServices } from '../renderApp';

describe('saving an observation', () => {
  it('lists a typed symptom with its severity and its photo', async () => {
    const { device, user } = await renderApp();
    device.photoSource.offerPhotos();

    await pressControl('Add first observation');
    await user.paste(await screen.findByLabelText('Type another symptom'), 'flushing');
    await pressControl('Severity 6', 'radio');
    await pressControl('Choose photos');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: /^Severity 6, flushing, .*1 photo$/ }),
    ).toBeOnTheScreen();
  });
});

describe('an empty observation', () => {
  it('is blocked with a request for at least one detail', async () => {
    const { device } = await renderApp();

    await pressControl('Add first observation');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one detail/);
    expect(await listStoredObservations(device)).toEqual([]);
  });
});

describe('a frequent symptom', () => {
  const records = { frequentSymptoms: [buildFrequentSymptom({ label: 'hives', useCount: 2 })] };

  it('raises its useCount by one when its chip is picked', async () => {
    const { device } = await renderApp({ records });

    await pressControl('Add first observation');
    await pressControl('hives', 'checkbox');

    await waitFor(async () =>
      expect(await withServices(device, loadFrequentSymptoms)).toMatchObject([
        { label: 'hives', useCount: 3 },
      ]),
    );
  });

  it('is saved with a severity in four taps from launch', async () => {
    await renderApp({ records });

    await pressControl('Add first observation');
    await pressControl('hives', 'checkbox');
    await pressControl('Severity 4', 'radio');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /^Severity 4, hives, / })).toBeOnTheScreen();
  });
});
