import { ExtraFormScreen } from '../../screens/catalog/ExtraFormScreen';
import { ExtrasScreen } from '../../screens/catalog/ExtrasScreen';
import { PromotionFormScreen } from '../../screens/catalog/PromotionFormScreen';
import { PromotionsScreen } from '../../screens/catalog/PromotionsScreen';
import { PropertiesScreen } from '../../screens/catalog/PropertiesScreen';
import { PropertyFormScreen } from '../../screens/catalog/PropertyFormScreen';
import { PropertyScreen } from '../../screens/catalog/PropertyScreen';
import { RatePlanFormScreen } from '../../screens/catalog/RatePlanFormScreen';
import { RatePlansScreen } from '../../screens/catalog/RatePlansScreen';
import { TouristTaxScreen } from '../../screens/catalog/TouristTaxScreen';
import { UnitScreen } from '../../screens/catalog/UnitScreen';

export const catalogRoutes = {
  Properties: { screen: PropertiesScreen, path: 'properties' },
  Property: { screen: PropertyScreen, path: 'properties/:id' },
  PropertyForm: { screen: PropertyFormScreen, path: 'property-form/:id?' },
  TouristTax: { screen: TouristTaxScreen, path: 'properties/:id/tourist-tax' },
  Unit: { screen: UnitScreen, path: 'unit/:id?' },
  RatePlans: { screen: RatePlansScreen, path: 'rate-plans' },
  RatePlanForm: { screen: RatePlanFormScreen, path: 'rate-plan/:id?' },
  Promotions: { screen: PromotionsScreen, path: 'promotions' },
  PromotionForm: { screen: PromotionFormScreen, path: 'promotion/:id?' },
  Extras: { screen: ExtrasScreen, path: 'extras' },
  ExtraForm: { screen: ExtraFormScreen, path: 'extra/:id?' },
};
