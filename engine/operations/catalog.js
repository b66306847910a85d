import { ownerTimeZone, requireById } from '../catalog.js';
import { Refusal } from '../refusal.js';
import {
  extraSchema,
  promotionSchema,
  propertySchema,
  ratePlanSchema,
  unitSchema,
} from '../schemas/catalog.js';
import { parseOver } from '../schemas/parse.js';
import { identify } from './lookUp.js';

/** Catalog types differ only by schema and by `complete`, which checks links and fills defaults. */
const saving =
  (type, schema, complete = (record) => record) =>
  async (ledger, input) => {
    const { id, saved } = await identify(ledger, type, input);
    const record = { ...saved, id, ...parseOver(schema, saved, input) };
    return ledger.put(type, complete(record, ledger.catalog));
  };

/** Whatever a reservation names in `field` must stay, so it can only be switched off. */
const removing = (type, field, tidy) => async (ledger, record) => {
  const uses = await ledger.find('reservations', { [field]: record.id }, { limit: 1 });
  if (uses.length > 0) throw new Refusal('inUse');
  await tidy?.(ledger, record);
  ledger.remove(type, record.id);
};

async function forgetUnit(ledger, { id }) {
  const syncsUnit = (channel) =>
    [channel.unitId, ...Object.values(channel.unitCodes ?? {})].includes(id);
  if ((await ledger.find('channels')).some(syncsUnit)) throw new Refusal('unitHasChannel');
  for (const type of ['blocks', 'photos']) {
    for (const record of await ledger.find(type, { unitId: id })) ledger.remove(type, record.id);
  }
  for (const type of ['rate-plans', 'website']) {
    for (const record of await ledger.find(type)) {
      const unitIds = record.unitIds.filter((unitId) => unitId !== id);
      if (unitIds.length < record.unitIds.length) ledger.put(type, { ...record, unitIds });
    }
  }
}

export const catalogOperations = {
  properties: {
    save: saving('properties', propertySchema, (property, catalog) => ({
      ...property,
      timezone: property.timezone ?? ownerTimeZone(catalog),
    })),
    remove(ledger, { id }) {
      if (ledger.catalog.units.some((unit) => unit.propertyId === id)) {
        throw new Refusal('propertyHasUnits');
      }
      ledger.remove('properties', id);
    },
  },

  units: {
    save: saving('units', unitSchema, (unit, catalog) => {
      requireById(catalog.properties, unit.propertyId, 'propertyId');
      return unit;
    }),
    remove: removing('units', 'unitId', forgetUnit),
  },

  'rate-plans': {
    save: saving('rate-plans', ratePlanSchema, (plan, catalog) => {
      for (const unitId of plan.unitIds) requireById(catalog.units, unitId, 'unitIds');
      return { ...plan, unitIds: [...new Set(plan.unitIds)] };
    }),
    remove: removing('rate-plans', 'ratePlanId'),
  },

  promotions: {
    save: saving('promotions', promotionSchema, (promotion, catalog) => {
      const twin = catalog.promotions.find(
        (other) => other.id !== promotion.id && other.active && other.code === promotion.code,
      );
      if (promotion.code && promotion.active && twin) {
        throw new Refusal('codeTaken', { field: 'code', params: { name: twin.name } });
      }
      return { usedCount: 0, ...promotion };
    }),
    remove: removing('promotions', 'promotionId'),
  },

  extras: {
    save: saving('extras', extraSchema),
    remove: removing('extras', 'extras.extraId'),
  },
};
