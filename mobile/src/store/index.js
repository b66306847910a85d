export { actions, startStore } from './appStore.js';
export * from './hooks.js';
