import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../../components/ui/Button';
import { StorageFullError } from '../../platform/errors';
import { useErrorToast } from '../useErrorToast';
import { useToast } from '../useToast';

const onUndo = jest.fn();

function ToastButtons(): ReactElement {
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  return (
    <>
      <Button
        label="Delete"
        onPress={() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } })}
      />
      <Button label="Fill the disk" onPress={() => showError(new StorageFullError())} />
      <Button label="Fail" onPress={() => showError(new Error('SQLITE_BUSY'))} />
    </>
  );
}

async function pressButton(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderComponent(<ToastButtons />);
});

afterEach(() => jest.useRealTimers());

it('announces its message', async () => {
  await pressButton('Delete');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted');
});

it('runs its action and disappears', async () => {
  await pressButton('Delete');

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('disappears by itself', async () => {
  await pressButton('Delete');

  await act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Deleted')).toBeNull();
});

it('explains a StorageFullError', async () => {
  await pressButton('Fill the disk');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
});

it('says that nothing was lost after any other error', async () => {
  await pressButton('Fail');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save. Nothing was lost, please try again.');
});
