import { ownerTimeZone } from '@rentals/engine';

import { state } from '../store/appStore.js';
import { i18n, useRegion } from './index.js';

let followed;

// Outside React, so that no screen is ever drawn with the wrong currency or language.
state.subscribe(({ tables: { catalog } }) => {
  if (catalog === followed || !catalog.owner) return;
  followed = catalog;
  const { owner, properties } = catalog;
  const region = { currency: owner.currency, timeZone: ownerTimeZone(catalog) };
  const { currency, timeZone } = useRegion.getState();
  if (region.currency !== currency || region.timeZone !== timeZone) useRegion.setState(region);
  // Until onboarding is over, the account's language is only a default and the device's stands.
  if (properties.length > 0 && owner.language !== i18n.language) {
    i18n.changeLanguage(owner.language);
  }
});
