.hero {
  --ring: var(--gradient-ring);

  display: grid;
  gap: 4px;
  padding: 18px 20px;
  border-radius: 32px;
  background:
    radial-gradient(
      circle at 100% 100%,
      transparent 59px,
      var(--ring) 60px,
      transparent 61px 99px,
      var(--ring) 100px,
      transparent 101px 139px,
      var(--ring) 140px,
      transparent 141px
    ),
    linear-gradient(120deg, var(--gradient-start), var(--gradient-end));
  color: var(--on-gradient);
}

#type {
  color: var(--hero-label);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.expiry {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--on-gradient-muted);
  font-size: 0.8125rem;
}

.viewer {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 6px 6px 0;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(0 0 0 / 5%);
}

/* No taller than the page and the toolbar need, unless a form or an error is showing. */
.viewer:not(:has(#password-panel:not([hidden]), #error-panel:not([hidden]))) {
  max-height: max(260px, (100cqw - 24px) / var(--page-aspect-ratio) + 70px);
}

.viewport {
  position: relative;
  display: grid;
  flex: 1;
  min-height: 200px;
  overflow: hidden;
  border-radius: 18px;
  background: var(--surface-muted);
}

#stage,
#preview {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

#preview {
  padding: 6px;
  object-fit: contain;
}

.panel {
  position: relative;
  display: grid;
  place-self: center;
  gap: 8px;
  width: min(340px, 100% - 24px);
  margin: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}

.viewport:has(#error-panel:not([hidden])) :is(#stage, #preview) {
  visibility: hidden;
}

#loading-panel {
  background: none;
  text-align: center;
}

.panel label {
  margin-top: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.panel input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  outline-offset: -1px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.panel input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

#password-error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}

.panel .button {
  margin-top: 4px;
}

.toolbar {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 4px 0;
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: center;
}

.toolbar button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: none;
  color: inherit;
  font-size: 17px;
}

.toolbar button:disabled {
  opacity: 0.35;
  cursor: default;
}

#zoom {
  margin-right: auto;
}

#rotate {
  margin-left: auto;
}

#file-summary {
  font-weight: 400;
}
