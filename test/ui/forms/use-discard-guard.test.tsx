import { act, screen, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Screen } from '@/ui/components';
import { DiscardSheet, useDiscardGuard } from '@/ui/forms';
import { renderRoutes } from '@test/render';

function EditScreen(): ReactElement {
  const { discardSheetProps, allowLeaving } = useDiscardGuard(true);

  function saveChanges(): void {
    allowLeaving();
    router.back();
  }

  return (
    <Screen hasBackButton title="Edit">
      <Button label="Save" onPress={saveChanges} />
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  await renderRoutes({ _layout: () => <Stack />, index: () => null, edit: EditScreen });
  act(() => router.push('/edit'));
});

test('keeping the edits stays on the screen', async () => {
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByText('Edit')).toBeVisible();
});

test('discarding the edits leaves the screen', async () => {
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByText('Edit')).toBeNull();
});

test('saving leaves the screen without the question', async () => {
  await pressButton('Save');

  expect(screen.queryByText('Edit')).toBeNull();
});
