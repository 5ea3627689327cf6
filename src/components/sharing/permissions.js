/** The icon and badge tone of each grant permission. */
export const PERMISSION_STYLES = {
  view: { icon: 'eye-outline', tone: 'neutral' },
  edit: { icon: 'create-outline', tone: 'accent' },
};
