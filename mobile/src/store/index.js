export { actions, serverFile, startStore } from './appStore.js';
export * from './hooks.js';
