import { ROUTES } from '../constants/routes';
import { LogScreen } from '../screens/log/LogScreen';

/** Screen components by route name. */
export const LOG_SCREENS = {
  [ROUTES.log]: LogScreen,
};
