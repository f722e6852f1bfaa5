import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressByRole(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, isOn) {
  await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}
