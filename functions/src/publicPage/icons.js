const ICON_PATHS = {
  previous: 'M15 5l-7 7 7 7',
  next: 'M9 5l7 7-7 7',
  rotate: 'M20 12a8 8 0 1 1-2.6-5.9L20 8.5M20 4v4.5h-4.5',
  zoom: 'M17 10.5a6.5 6.5 0 1 1-13 0 6.5 6.5 0 0 1 13 0M15.5 15.5 20 20M8 10.5h5M10.5 8v5',
  download: 'M12 4v11M7.5 10.5 12 15l4.5-4.5M5 19.5h14',
  clock: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0M12 7v5.5h4',
  eye: 'M2.5 12S6 5.5 12 5.5s9.5 6.5 9.5 6.5-3.5 6.5-9.5 6.5S2.5 12 2.5 12M15 12a3 3 0 1 1-6 0 3 3 0 0 1 6 0',
  brokenLink: 'M9 7.5H7a4.5 4.5 0 0 0 0 9h2M15 7.5h2a4.5 4.5 0 0 1 0 9h-2M12 3v2M12 19v2',
};

export function renderIcon(name) {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

export const BRAND_MARK = `<svg width="36" height="36" viewBox="0 0 96 96" aria-hidden="true">
  <linearGradient id="mark-gradient" x2="1" y2="1">
    <stop stop-color="#1F181E"/><stop offset="1" stop-color="#8A4A6E"/>
  </linearGradient>
  <rect width="96" height="96" rx="28" fill="url(#mark-gradient)"/>
  <path d="M38 33v-4a6 6 0 0 1 6-6h8a6 6 0 0 1 6 6v4" fill="none" stroke="#FFB690" stroke-width="5"/>
  <rect x="19" y="32" width="58" height="41" rx="11" fill="#FFF"/>
  <path d="M36.5 43.5 48 61.5l11.5-18" fill="none" stroke="#6B3A57" stroke-width="6.5"
    stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
