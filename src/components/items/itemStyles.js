export const KIND_ICONS = { task: 'checkmark-circle-outline', event: 'calendar-outline' };
export const REMINDER_STYLE_ICONS = { gentle: 'notifications-outline', urgent: 'alarm-outline' };
export const STATUS_BADGES = {
  overdue: { icon: 'alert-circle', tone: 'danger' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  past: { icon: 'time', tone: 'neutral' },
};
export const DOCUMENT_WARNING_TONES = { expired: 'danger', shortValidity: 'warning' };

/** Returns the filled icon that stands for `item` on a gradient card. */
export function getHeroIcon(item, linkedDocument) {
  if (item.kind === 'task') {
    return item.state === 'done' ? 'checkmark-done' : 'flag';
  }
  const isJourney = linkedDocument?.type === 'itinerary' || item.startTimeZone !== item.endTimeZone;
  return isJourney ? 'airplane' : 'calendar';
}

/** Returns the Badge props for a result of `getLinkedDocumentWarning`, or null for none. */
export function getDocumentWarningBadge(warning, t) {
  return (
    warning && {
      icon: 'warning',
      tone: DOCUMENT_WARNING_TONES[warning],
      label: t(`tasks.document.warnings.${warning}.short`),
    }
  );
}
