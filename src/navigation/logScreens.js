import { ROUTES } from '../constants/routes';
import { FeedFormScreen } from '../screens/log/FeedFormScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { SleepFormScreen } from '../screens/log/SleepFormScreen';

/** Screen components by route name. */
export const LOG_SCREENS = {
  [ROUTES.log]: LogScreen,
  [ROUTES.sleepForm]: SleepFormScreen,
  [ROUTES.feedForm]: FeedFormScreen,
};
