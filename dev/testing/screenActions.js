import { act, fireEvent, screen } from '@testing-library/react-native';

// Each function waits for its control. A string must match a whole name.

export async function pressControl(role, name) {
  // A sheet renders after the screen under it, so the last match is the one on top.
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function chooseOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
