@font-face {
  font-family: 'Work Sans';
  font-weight: 400;
  font-display: swap;
  src: url('WorkSans_400Regular.ttf');
}

@font-face {
  font-family: 'Work Sans';
  font-weight: 600;
  font-display: swap;
  src: url('WorkSans_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 880px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 12px 16px 16px;
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.35 'Work Sans',
    system-ui,
    sans-serif;
}

main {
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

h1 {
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.27;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

.secondary {
  color: var(--text-secondary);
}

.icon {
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-size: 1.25rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}

.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-left: auto;
  padding: 6px 12px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.8125rem;
  letter-spacing: 0;
}

button,
.button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

button:active,
.button:active {
  opacity: 0.7;
}

.button {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}
