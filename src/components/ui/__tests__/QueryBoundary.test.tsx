import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { AppText } from '../AppText';
import { QueryBoundary } from '../QueryBoundary';

async function renderBoundary(
  data: string | null | undefined,
  isError: boolean,
  refetch = jest.fn(),
): Promise<void> {
  await renderComponent(
    <QueryBoundary query={{ data, isError, refetch }}>
      {(name) => <AppText>{name ?? 'No record'}</AppText>}
    </QueryBoundary>,
  );
}

it('shows a loading state until there is data', async () => {
  await renderBoundary(undefined, false);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('treats null as loaded data', async () => {
  await renderBoundary(null, false);

  expect(screen.getByText('No record')).toBeOnTheScreen();
});

it('refetches a failed query on Try again', async () => {
  const refetch = jest.fn();
  await renderBoundary(undefined, true, refetch);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps loaded data when a refetch fails', async () => {
  await renderBoundary('Hives', true);

  expect(screen.getByText('Hives')).toBeOnTheScreen();
});
