import { create } from 'zustand';

import { actions } from './index.js';

/** Onboarding stays open from its property being saved until its unit is, also after a failure. */
export const useOnboarding = create(() => ({ unitPending: false }));

export async function saveFirstUnit(property, unit) {
  useOnboarding.setState({ unitPending: true });
  await actions.save('properties', property);
  await actions.save('units', { ...unit, propertyId: property.id });
  useOnboarding.setState({ unitPending: false });
}
