import { act, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Button, Screen, useToast } from '@/ui/components';
import { renderElement } from '@test/render';

const onUndo = jest.fn();

function ToastScreen(): ReactElement {
  const { showToast } = useToast();

  return (
    <Screen>
      <Button label="Take" onPress={() => showToast({ message: 'Dose taken', onUndo })} />
    </Screen>
  );
}

beforeEach(async () => {
  await renderElement(<ToastScreen />);
  await userEvent.press(screen.getByRole('button', { name: 'Take' }));
});

test('the Undo button calls onUndo', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a toast disappears after its timeout', () => {
  act(() => jest.advanceTimersByTime(8000));

  expect(screen.queryByText('Dose taken')).toBeNull();
});
