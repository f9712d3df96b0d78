import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { renderComponent } from '../../../../test/renderComponent';
import { AppText } from '../AppText';
import { FoldedSection } from '../FoldedSection';

function buildSection(hasError = false): ReactElement {
  return (
    <FoldedSection title="Details" summary="Heat" hasError={hasError}>
      <AppText>Duration</AppText>
    </FoldedSection>
  );
}

it('shows its fields once its row is pressed', async () => {
  await renderComponent(buildSection());
  expect(screen.queryByText('Duration')).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: 'Details, Heat', expanded: false }));

  expect(screen.getByText('Duration')).toBeOnTheScreen();
});

it('stays expanded after the error that expanded it is corrected', async () => {
  await renderComponent(buildSection(true));

  await screen.rerender(buildSection(false));

  expect(screen.getByText('Duration')).toBeOnTheScreen();
});
