import { BRAND_MARK, renderIcon } from './icons';

// Both pages are constants. The script fetches the document's details, so a chat app that builds a
// link preview from the HTML learns nothing, and the owner's text never enters markup.
// Asset URLs are relative because the function's path prefix depends on where it runs.

function renderPage({ title, head = '', badge = '', main }) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${title}</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="assets/page.css">
  ${head}
</head>
<body>
  <header class="brand">${BRAND_MARK} Valise ${badge}</header>
  ${main}
</body>
</html>`;
}

function renderToolbarButton(name, label) {
  return `<button id="${name}" aria-label="${label}" disabled>${renderIcon(name)}</button>`;
}

export const DOCUMENT_PAGE = renderPage({
  title: 'Valise',
  head: '<script type="module" src="assets/page.js"></script>',
  badge: `<span class="badge">${renderIcon('eye')} View only</span>`,
  main: `<main>
    <div class="hero">
      <p id="type">Valise</p>
      <h1 id="title">Shared document</h1>
      <p class="expiry">${renderIcon('clock')}<span id="expiry">Checking the link</span></p>
    </div>
    <div class="viewer">
      <div class="viewport">
        <div id="stage" class="stage"></div>
        <div id="loading-panel" class="panel secondary" role="status">
          <p>Opening the document…</p>
          <noscript>Turn on JavaScript in your browser to see it.</noscript>
        </div>
        <form id="password-panel" class="panel" hidden>
          <h2>This PDF has a password</h2>
          <p class="secondary">Ask the sender for it. It stays in your browser.</p>
          <label for="password">PDF password</label>
          <input id="password" type="password" autocomplete="off" aria-describedby="password-error" required>
          <p id="password-error" role="alert" hidden>Wrong password, try again</p>
          <button class="button">Open</button>
        </form>
        <div id="error-panel" class="panel" role="alert" hidden>
          <h2>The document didn’t open</h2>
          <p class="secondary">Check your connection and try again, or download the file.</p>
          <button id="retry" class="button">Try again</button>
        </div>
      </div>
      <div class="toolbar">
        ${renderToolbarButton('zoom', 'Zoom')}
        ${renderToolbarButton('previous', 'Previous page')}
        <span id="page-label" role="status">Page 1</span>
        ${renderToolbarButton('next', 'Next page')}
        ${renderToolbarButton('rotate', 'Rotate')}
      </div>
    </div>
    <a id="download" class="button">${renderIcon('download')} Download <span id="file-summary"></span></a>
  </main>`,
});

export const UNAVAILABLE_PAGE = renderPage({
  title: 'Link no longer available',
  main: `<main class="unavailable">
    <div class="illustration">${renderIcon('brokenLink')}</div>
    <h1>Link no longer available</h1>
    <p class="secondary">Links to documents last a limited time. Ask the person who sent it for a new one.</p>
  </main>`,
});
