import { ROUTES } from '../constants/routes';
import { AppointmentFormScreen } from '../screens/health/AppointmentFormScreen';
import { CheckupFormScreen } from '../screens/health/CheckupFormScreen';
import { HealthScreen } from '../screens/health/HealthScreen';
import { QuestionsFormScreen } from '../screens/health/QuestionsFormScreen';
import { VisitScreen } from '../screens/health/VisitScreen';

/** Screen components by route name. */
export const HEALTH_SCREENS = {
  [ROUTES.health]: HealthScreen,
  [ROUTES.visit]: VisitScreen,
  [ROUTES.checkupForm]: CheckupFormScreen,
  [ROUTES.appointmentForm]: AppointmentFormScreen,
  [ROUTES.questionsForm]: QuestionsFormScreen,
};
