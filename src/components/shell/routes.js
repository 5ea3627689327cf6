import { getTheme } from '../../theme';

// Forms and the viewer are cards and not native modals, which would cover sheets and the app lock.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };
const VIEWER_OPTIONS = {
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: getTheme({ isDark: true }).colors.viewerBackground },
};

/** The screen options of every route that needs a session. A route not listed here is unguarded. */
export const PROTECTED_ROUTES = {
  '(tabs)': { animation: 'fade' },
  'document/[id]': {},
  'document/form': FORM_OPTIONS,
  'document/viewer': VIEWER_OPTIONS,
  'item/[id]': {},
  'item/form': FORM_OPTIONS,
  'note/[id]': {},
  'settings/reminders': {},
  'settings/privacy': {},
  'settings/delete-account': {},
  '+not-found': {},
};

/** The Ionicons name of each tab route, in tab order. */
export const TAB_ICONS = {
  index: 'wallet',
  tasks: 'checkmark-circle',
  notes: 'reader',
  shared: 'people',
  settings: 'settings',
};
