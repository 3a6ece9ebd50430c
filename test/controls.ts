import { fireEvent, screen } from 'expo-router/testing-library';

import { flushTimers } from './render-app';

/** Types each text into the field whose label is its key. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await flushTimers();
}

/** Presses the last control with this name, which is the sheet's when one is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await flushTimers();
}
