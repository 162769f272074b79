import {act, fireEvent, screen} from '@testing-library/react-native';

// Validation is asynchronous, so each action awaits `act`.

export function pressButton(name: string | RegExp) {
  const [button] = screen.getAllByRole('button', {name});
  return act(async () => fireEvent.press(button));
}

export function selectOption(name: string) {
  const option = screen.getByRole('radio', {name});
  return act(async () => fireEvent.press(option));
}

export function fillField(label: string, text: string) {
  const field = screen.getByLabelText(label);
  return act(async () => fireEvent.changeText(field, text));
}
