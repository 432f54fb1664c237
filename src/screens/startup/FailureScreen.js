import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

/** Replaces the whole app. `reason` is 'startup', 'newerData' or 'crash'. */
export function FailureScreen({ reason, onRetry }) {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <View style={styles.content}>
        <ErrorState
          title={t(`errors.${reason}Title`)}
          message={t(`errors.${reason}Message`)}
          onRetry={onRetry}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
