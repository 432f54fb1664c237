import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';

import { ROUTES } from '../constants/routes';
import { useTheme } from '../context/ThemeContext';
import { AddChildScreen } from '../screens/children/AddChildScreen';
import { DeleteChildScreen } from '../screens/children/DeleteChildScreen';
import { EditChildScreen } from '../screens/children/EditChildScreen';
import { FirstRunScreen } from '../screens/children/FirstRunScreen';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { DiaryFormScreen } from '../screens/diary/DiaryFormScreen';
import { PhotoViewerScreen } from '../screens/diary/PhotoViewerScreen';
import { GrowthChartScreen } from '../screens/growth/GrowthChartScreen';
import { GrowthFormScreen } from '../screens/growth/GrowthFormScreen';
import { AppointmentFormScreen } from '../screens/health/AppointmentFormScreen';
import { CheckupFormScreen } from '../screens/health/CheckupFormScreen';
import { QuestionsFormScreen } from '../screens/health/QuestionsFormScreen';
import { VisitScreen } from '../screens/health/VisitScreen';
import { FeedFormScreen } from '../screens/log/FeedFormScreen';
import { SleepFormScreen } from '../screens/log/SleepFormScreen';
import { DiaryExportScreen } from '../screens/pdf/DiaryExportScreen';
import { DiaryPreviewScreen } from '../screens/pdf/DiaryPreviewScreen';
import { VisitSummaryScreen } from '../screens/pdf/VisitSummaryScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { MilestoneScreen } from '../screens/timeline/MilestoneScreen';
import { UrgentHelpScreen } from '../screens/timeline/UrgentHelpScreen';
import { MainTabs } from './MainTabs';
import { useHideSnackbarOnPush } from './useHideSnackbarOnPush';

const Stack = createStackNavigator();

/**
 * A tapped reminder opens above a form and can lead back to the same entry. With an id, the open
 * form comes to the front; a second form would later be overwritten by the first.
 */
function getEntryId({ params }) {
  return params.entryId;
}

export function RootStack({ hasChildren }) {
  const { isMotionReduced } = useTheme();
  const hideSnackbarOnPush = useHideSnackbarOnPush();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    // By default, turning off the animation also turns off the swipe back.
    gestureEnabled: Platform.OS === 'ios',
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <Stack.Navigator screenOptions={screenOptions} screenListeners={{ state: hideSnackbarOnPush }}>
      {hasChildren ? (
        <>
          <Stack.Screen name={ROUTES.tabs} component={MainTabs} />
          <Stack.Screen name={ROUTES.addChild} component={AddChildScreen} />
          <Stack.Screen name={ROUTES.milestone} component={MilestoneScreen} />
          <Stack.Screen name={ROUTES.urgentHelp} component={UrgentHelpScreen} />
          <Stack.Screen name={ROUTES.editChild} component={EditChildScreen} />
          <Stack.Screen name={ROUTES.deleteChild} component={DeleteChildScreen} />
          <Stack.Screen name={ROUTES.about} component={AboutScreen} />
          <Stack.Screen name={ROUTES.sleepForm} component={SleepFormScreen} />
          <Stack.Screen name={ROUTES.feedForm} component={FeedFormScreen} />
          <Stack.Screen name={ROUTES.growthForm} component={GrowthFormScreen} />
          <Stack.Screen name={ROUTES.growthChart} component={GrowthChartScreen} />
          <Stack.Screen name={ROUTES.diaryEntry} component={DiaryEntryScreen} />
          <Stack.Screen name={ROUTES.diaryForm} component={DiaryFormScreen} getId={getEntryId} />
          <Stack.Screen name={ROUTES.photoViewer} component={PhotoViewerScreen} />
          <Stack.Screen name={ROUTES.visit} component={VisitScreen} />
          <Stack.Screen name={ROUTES.checkupForm} component={CheckupFormScreen} />
          <Stack.Screen name={ROUTES.appointmentForm} component={AppointmentFormScreen} />
          <Stack.Screen name={ROUTES.questionsForm} component={QuestionsFormScreen} />
          <Stack.Screen name={ROUTES.diaryExport} component={DiaryExportScreen} />
          <Stack.Screen name={ROUTES.diaryPreview} component={DiaryPreviewScreen} />
          <Stack.Screen name={ROUTES.visitSummary} component={VisitSummaryScreen} />
        </>
      ) : (
        <Stack.Screen name={ROUTES.firstRun} component={FirstRunScreen} />
      )}
    </Stack.Navigator>
  );
}
