import { ROUTES } from '../constants/routes';
import { DeleteChildScreen } from '../screens/children/DeleteChildScreen';
import { EditChildScreen } from '../screens/children/EditChildScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

/** Screen components by route name. */
export const SETTINGS_SCREENS = {
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.editChild]: EditChildScreen,
  [ROUTES.deleteChild]: DeleteChildScreen,
  [ROUTES.about]: AboutScreen,
};
