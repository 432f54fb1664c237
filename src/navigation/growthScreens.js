import { ROUTES } from '../constants/routes';
import { GrowthChartScreen } from '../screens/growth/GrowthChartScreen';
import { GrowthFormScreen } from '../screens/growth/GrowthFormScreen';

/** Screen components by route name. */
export const GROWTH_SCREENS = {
  [ROUTES.growthForm]: GrowthFormScreen,
  [ROUTES.growthChart]: GrowthChartScreen,
};
