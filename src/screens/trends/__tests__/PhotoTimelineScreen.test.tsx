import { screen } from '@testing-library/react-native';
import { buildObservation } from '../../../../test/builders';
import { buildPhotoRecords } from '../../../../test/buildPhotoRecords';
import { pressControl, renderApp } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';

async function openTimeline(records: SeedRecords): Promise<void> {
  await renderApp({ records });
  await pressControl(/^Last 14 days/);
  await pressControl('Photo timeline');
}

async function selectTwoPhotos(): Promise<void> {
  await openTimeline(buildPhotoRecords(['2027-01-05', '2026-12-01']));
  await pressControl(/^5 Jan/, 'checkbox');
  await pressControl(/^1 Dec/, 'checkbox');
}

async function deleteComparedObservation(): Promise<void> {
  await selectTwoPhotos();
  await pressControl('Compare');
  await pressControl(/^5 Jan 2027, 09:00/);
  await pressControl('Delete observation');
  await pressControl('Delete');
}

describe('photo timeline', () => {
  it('has an empty state without photos', async () => {
    await openTimeline({ observations: [buildObservation()] });

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('asks for a second photo after the first', async () => {
    await openTimeline(buildPhotoRecords(['2027-01-05']));

    await pressControl(/^5 Jan/, 'checkbox');

    expect(screen.getByText('Choose a second photo')).toBeOnTheScreen();
  });

  it('clears the selection', async () => {
    await selectTwoPhotos();

    await pressControl('Clear selection');

    expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  });

  it('removes a deleted photo from the selection', async () => {
    await deleteComparedObservation();

    await pressControl('Choose other photos');

    expect(await screen.findByText('Choose a second photo')).toBeOnTheScreen();
  });
});

describe('photo comparison', () => {
  it('shows the earlier photo first', async () => {
    await selectTwoPhotos();

    await pressControl('Compare');

    const photos = await screen.findAllByLabelText(/^Photo of /);
    expect(photos.map((photo) => photo.props.accessibilityLabel)).toEqual([
      'Photo of 1 Dec 2026',
      'Photo of 5 Jan 2027',
    ]);
  });

  it('shows the number of days between the photos', async () => {
    await selectTwoPhotos();

    await pressControl('Compare');

    expect(await screen.findByText('35 days apart')).toBeOnTheScreen();
  });
});
