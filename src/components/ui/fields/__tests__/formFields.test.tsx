import { yupResolver } from '@hookform/resolvers/yup';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { renderComponent } from '../../../../../test/renderComponent';
import { FormScreen } from '../../FormScreen';
import { FormDateField, FormTextField } from '../formFields';

const schema = object({ name: string().required('Enter a name'), endDate: string().nullable().defined() });
const onSubmit = jest.fn();
const onFormRender = jest.fn();

function ExampleForm(): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { name: '', endDate: '2027-03-01' },
  });
  onFormRender();
  return (
    <FormScreen title="New medicine" onSave={() => void handleSubmit((values) => onSubmit(values))()}>
      <FormTextField control={control} name="name" label="Name" />
      <FormDateField control={control} name="endDate" label="End" isClearable />
    </FormScreen>
  );
}

beforeEach(async () => {
  await renderComponent(<ExampleForm />);
  jest.clearAllMocks();
});

it("shows the resolver's error beside its field", async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
});

it('submits typed text and a cleared date', async () => {
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Cetirizine');
  await fireEvent.press(screen.getByRole('button', { name: 'Clear End' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Cetirizine', endDate: null });
});

it('does not re-render the form on a keystroke', async () => {
  await fireEvent.changeText(screen.getByLabelText('Name'), 'C');

  expect(onFormRender).not.toHaveBeenCalled();
});
