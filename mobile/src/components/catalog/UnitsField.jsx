import { findById } from '@rentals/engine';

import { useCatalog } from '../../store/index.js';
import { SelectField } from '../index.js';

/** Chooses any of the owner's units, into `unitIds`. */
export function UnitsField(props) {
  const { units, properties } = useCatalog();
  const options = units.map(({ id, name, propertyId }) => ({
    value: id,
    label: name,
    hint: findById(properties, propertyId)?.name,
  }));
  return <SelectField multiple name="unitIds" options={options} {...props} />;
}
