import { getElement, showPanel } from './elements';

/** Shows the password form and resolves with the next submitted password. */
export function requestPassword({ isIncorrect }) {
  const input = getElement('password');
  getElement('password-error').hidden = !isIncorrect;
  input.setAttribute('aria-invalid', isIncorrect);
  showPanel('password-panel');
  input.select();
  return new Promise((resolve) => {
    getElement('password-panel').onsubmit = (event) => {
      event.preventDefault();
      resolve(input.value);
    };
  });
}
