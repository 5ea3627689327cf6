import { NOTIFICATION_CATEGORIES } from '../../../src/domain/reminders';

const BANNER_TIMEOUT_MS = 20_000;

const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000;
  max-width: 420px; margin: 0 auto; padding: 4px; border-radius: 20px; background: #2c2e34;
  box-shadow: 0 6px 16px rgba(0, 0, 0, 0.3); display: flex; flex-wrap: wrap`;
const BUTTON_STYLE = `min-height: 44px; padding: 8px 12px; border: 0; background: none;
  color: #fff; font: 15px/20px system-ui, sans-serif; text-align: left; cursor: pointer;
  white-space: pre-line`;

/** Draws `notification` as a phone would, with its action buttons. */
export function showNotificationBanner(notification, { actionLabels, onAction }) {
  const banner = document.createElement('div');
  banner.setAttribute('role', 'alert');
  banner.style.cssText = BANNER_STYLE;

  function addButton(action, text, style) {
    const button = document.createElement('button');
    button.textContent = text;
    button.style.cssText = `${BUTTON_STYLE}; ${style}`;
    button.addEventListener('click', () => {
      banner.remove();
      onAction(action);
    });
    banner.append(button);
  }

  addButton('open', `${notification.title}\n${notification.body}`, 'width: 100%');
  for (const action of NOTIFICATION_CATEGORIES[notification.category] ?? []) {
    addButton(action, actionLabels[action], 'font-weight: 600');
  }
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
}
