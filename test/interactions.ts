import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses the last matching button: a dialog's, when the control that opened it has its name. */
export function pressInDialog(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

/** Waits for a field, then replaces its text. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
