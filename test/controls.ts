import { fireEvent, screen } from 'expo-router/testing-library';

import { flushTimers } from './render-app';

/** Types each text into the field whose label is its key. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await flushTimers();
}

/** Presses the last button with this name, which is the sheet's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await flushTimers();
}
