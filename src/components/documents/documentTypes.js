/** The icon, tile tone and pinned-card gradient of each document type. */
export const DOCUMENT_TYPE_STYLES = {
  passport: { icon: 'globe-outline', tone: 'accent', gradient: 'hero' },
  visa: { icon: 'ribbon-outline', tone: 'success', gradient: 'travel' },
  itinerary: {
    icon: 'map-outline',
    cardIcon: 'airplane-outline',
    tone: 'info',
    gradient: 'travel',
  },
  national_id: { icon: 'card-outline', tone: 'success', gradient: 'identity' },
  tax_id: { icon: 'receipt-outline', tone: 'accent', gradient: 'identity' },
  other: { icon: 'document-outline', tone: 'info', gradient: 'hero' },
};

/** The icon and tone of each expiry status. */
export const EXPIRY_STATUS_STYLES = {
  valid: { icon: 'checkmark-circle', tone: 'success' },
  expiring: { icon: 'time', tone: 'warning' },
  expired: { icon: 'alert-circle', tone: 'danger' },
};
