/** Acts as a user does: on controls found by their role or label. */
import type { Role } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and lets the promises that it starts settle. */
export async function pressControl(
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function typeText(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
