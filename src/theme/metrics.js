export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  screenGutter: 16,
  sectionGap: 12,
  chipGap: 6,
  rowPadding: 14,
  listBottomPadding: 88,
};

export const radii = { tileSmall: 12, field: 16, pinnedCard: 20, card: 24, hero: 32, pill: 999 };

/** Heights are minimums, so that text can scale. */
export const sizes = {
  minTouchTargetSize: 44,
  iconButtonSize: 44,
  smallButtonHeight: 44,
  segmentHeight: 44,
  buttonHeight: 52,
  fieldHeight: 52,
  searchBarHeight: 48,
  chipHeight: 40,
  badgeHeight: 24,
  headerHeight: 56,
  listRowHeight: 68,
  taskRowHeight: 62,
  settingsRowHeight: 56,
  tileSize: 48,
  smallTileSize: 36,
  checkboxSize: 24,
  switchWidth: 50,
  switchHeight: 30,
  pinnedCardWidth: 156,
  pinnedCardHeight: 108,
  previewHeight: 196,
  fabSize: 56,
  tabBarHeight: 50,
  iconSmall: 14,
  iconMedium: 18,
  iconLarge: 22,
};

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
  fab: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)' },
};

export const TRANSITION_DURATION_MS = 180;
