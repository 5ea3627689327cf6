/* The build prepends the app's colour tokens as custom properties. */
@import '../rendering/stage.css';
@import './base.css';
@import './document.css';
@import './unavailable.css';
