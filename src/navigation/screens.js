import { ROUTES } from '../constants/routes';
import { AddChildScreen } from '../screens/children/AddChildScreen';
import { MilestoneScreen } from '../screens/timeline/MilestoneScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { UrgentHelpScreen } from '../screens/timeline/UrgentHelpScreen';
import { DIARY_SCREENS } from './diaryScreens';
import { GROWTH_SCREENS } from './growthScreens';
import { HEALTH_SCREENS } from './healthScreens';
import { LOG_SCREENS } from './logScreens';
import { PDF_SCREENS } from './pdfScreens';
import { SETTINGS_SCREENS } from './settingsScreens';

const TAB_ROUTES = [ROUTES.timeline, ROUTES.log, ROUTES.diary, ROUTES.health, ROUTES.settings];

const SCREENS = Object.entries({
  [ROUTES.timeline]: TimelineScreen,
  [ROUTES.addChild]: AddChildScreen,
  [ROUTES.milestone]: MilestoneScreen,
  [ROUTES.urgentHelp]: UrgentHelpScreen,
  ...LOG_SCREENS,
  ...GROWTH_SCREENS,
  ...DIARY_SCREENS,
  ...PDF_SCREENS,
  ...HEALTH_SCREENS,
  ...SETTINGS_SCREENS,
});

export const TAB_SCREENS = SCREENS.filter(([name]) => TAB_ROUTES.includes(name));
export const STACK_SCREENS = SCREENS.filter(([name]) => !TAB_ROUTES.includes(name));
