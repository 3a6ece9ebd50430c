import { revalidateLogic } from '@tanstack/react-form';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { en } from '@/i18n/en';
import { useAppForm } from '@/ui/forms';
import { renderElement } from '@test/render';

const schema = z.object({
  name: z.string().min(1, 'validation.required').max(10),
  startDate: z.string(),
});

interface ExampleFormProps {
  name: string;
  onSave?: (value: z.infer<typeof schema>) => unknown;
}

function ExampleForm({ name, onSave = noop }: ExampleFormProps): ReactElement {
  const form = useAppForm({
    defaultValues: { name, startDate: '2027-01-04' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSave(value),
  });

  return (
    <form.AppForm>
      <form.AppField name="name">{(field) => <field.TextField label="Name" />}</form.AppField>
      <form.AppField name="startDate">
        {(field) => <field.DateField label="Start date" />}
      </form.AppField>
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

async function pressSave(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a schema message is shown translated', async () => {
  await renderElement(<ExampleForm name="" />);

  await pressSave();

  expect(screen.getByText(en.validation.required)).toBeVisible();
});

test('a schema message that is not a translation key is replaced', async () => {
  await renderElement(<ExampleForm name="More than ten characters" />);

  await pressSave();

  expect(screen.getByText(en.validation.invalid)).toBeVisible();
});

test('correcting a field removes its error', async () => {
  await renderElement(<ExampleForm name="" />);
  await pressSave();

  await userEvent.type(screen.getByLabelText('Name'), 'A');

  expect(screen.queryByText(en.validation.required)).toBeNull();
});

test('two presses before the next render submit once', async () => {
  const onSave = jest.fn(() => new Promise(noop));
  await renderElement(<ExampleForm name="Aspirin" onSave={onSave} />);
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a picked date is submitted as a local day', async () => {
  const onSave = jest.fn();
  await renderElement(<ExampleForm name="Aspirin" onSave={onSave} />);
  await userEvent.press(screen.getByRole('button', { name: /Start date/ }));
  fireEvent.changeText(screen.getByTestId('picker-input'), '2027-03-01');

  await pressSave();

  expect(onSave).toHaveBeenCalledWith({ name: 'Aspirin', startDate: '2027-03-01' });
});
