import { fireEvent, screen } from '@testing-library/react-native';

import { flushTimers } from './render-app';

/** Presses the control named `name`, and waits for the work that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushTimers();
}
