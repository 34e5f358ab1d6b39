import { phone } from '../phone';

export const clipboard = { text: '' };
phone.onReset(() => (clipboard.text = ''));

export async function setStringAsync(text: string) {
  clipboard.text = text;
  return true;
}
