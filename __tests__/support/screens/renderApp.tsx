import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { Services } from '@/services/Services';
import { closeConfirmation } from '@/stores/confirmationStore';
import { hideToast } from '@/stores/toastStore';

/** Renders the whole app, as an entry point does. */
export function renderApp(services: Services) {
  hideToast();
  closeConfirmation();
  return render(<App services={services} />);
}

export async function pressElement(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

/** Replaces the text of the field with the accessibility label `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
