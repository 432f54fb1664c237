import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';

import { ROUTES } from '../constants/routes';
import { useTheme } from '../context/ThemeContext';
import { MainTabs } from './MainTabs';
import { SCREEN_LOADERS } from './screenLoaders';
import { useHideSnackbarOnPush } from './useHideSnackbarOnPush';

const Stack = createStackNavigator();

/**
 * A tapped reminder opens above a form and can lead back to the same record. With an id, the open
 * form comes to the front; a second form would later be overwritten by the first.
 */
function getRecordId({ params: { childId, entryId, checkupId } }) {
  return checkupId ? `${childId}/${checkupId}` : entryId;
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
          <Stack.Screen name={ROUTES.addChild} getComponent={SCREEN_LOADERS.addChild} />
          <Stack.Screen name={ROUTES.milestone} getComponent={SCREEN_LOADERS.milestone} />
          <Stack.Screen name={ROUTES.urgentHelp} getComponent={SCREEN_LOADERS.urgentHelp} />
          <Stack.Screen name={ROUTES.editChild} getComponent={SCREEN_LOADERS.editChild} />
          <Stack.Screen name={ROUTES.deleteChild} getComponent={SCREEN_LOADERS.deleteChild} />
          <Stack.Screen name={ROUTES.about} getComponent={SCREEN_LOADERS.about} />
          <Stack.Screen name={ROUTES.sleepForm} getComponent={SCREEN_LOADERS.sleepForm} />
          <Stack.Screen name={ROUTES.feedForm} getComponent={SCREEN_LOADERS.feedForm} />
          <Stack.Screen name={ROUTES.growthForm} getComponent={SCREEN_LOADERS.growthForm} />
          <Stack.Screen name={ROUTES.growthChart} getComponent={SCREEN_LOADERS.growthChart} />
          <Stack.Screen name={ROUTES.diaryEntry} getComponent={SCREEN_LOADERS.diaryEntry} />
          <Stack.Screen
            name={ROUTES.diaryForm}
            getComponent={SCREEN_LOADERS.diaryForm}
            getId={getRecordId}
          />
          <Stack.Screen name={ROUTES.photoViewer} getComponent={SCREEN_LOADERS.photoViewer} />
          <Stack.Screen name={ROUTES.visit} getComponent={SCREEN_LOADERS.visit} />
          <Stack.Screen
            name={ROUTES.checkupForm}
            getComponent={SCREEN_LOADERS.checkupForm}
            getId={getRecordId}
          />
          <Stack.Screen
            name={ROUTES.appointmentForm}
            getComponent={SCREEN_LOADERS.appointmentForm}
            getId={getRecordId}
          />
          <Stack.Screen
            name={ROUTES.questionsForm}
            getComponent={SCREEN_LOADERS.questionsForm}
            getId={getRecordId}
          />
          <Stack.Screen name={ROUTES.diaryExport} getComponent={SCREEN_LOADERS.diaryExport} />
          <Stack.Screen name={ROUTES.diaryPreview} getComponent={SCREEN_LOADERS.diaryPreview} />
          <Stack.Screen name={ROUTES.visitSummary} getComponent={SCREEN_LOADERS.visitSummary} />
        </>
      ) : (
        <Stack.Screen name={ROUTES.firstRun} getComponent={SCREEN_LOADERS.firstRun} />
      )}
    </Stack.Navigator>
  );
}
