import { screen, within } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../renderApp';

describe('saving an observation with a photo', () => {
  it('gives its calendar day a dot and a paperclip badge', async () => {
    const { device, user } = await renderApp();
    device.photoSource.offerPhotos();
    await openTab('Calendar');
    await screen.findByText('Nothing recorded on this day');
    await openTab('Journal');

    await pressControl('Add first observation');
    await user.paste(await screen.findByLabelText('Type another symptom'), 'flushing');
    await pressControl('Severity 6', 'radio');
    await pressControl('Choose photos');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await pressControl('Save');
    await openTab('Calendar');

    const day = await screen.findByRole('button', {
      name: 'Sunday 10 January, Today, 1 observation, highest severity 6, with photos',
    });
    expect(within(day).getByTestId('observation-marker')).toBeOnTheScreen();
    expect(within(day).getByTestId('attachment-marker')).toBeOnTheScreen();
  });
});
