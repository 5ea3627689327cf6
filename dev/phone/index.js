export { createDependencies } from './createDependencies';
export { mountOverlay } from './mountOverlay';
