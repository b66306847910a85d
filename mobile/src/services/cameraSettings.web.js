import { i18n } from '../i18n/index.js';
import { choose } from './prompts.js';

/** A page cannot open the browser's settings, so it says where they are. */
export const openCameraSettings = () =>
  choose({
    title: i18n.t('scan:browser.title'),
    message: i18n.t('scan:browser.steps'),
    options: [],
  });
