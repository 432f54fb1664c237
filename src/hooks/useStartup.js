import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import { IconSet } from '../constants/IconSet';
import { FONTS } from '../constants/theme';
import { applyLocale } from '../i18n/applyLocale';
import { loadStore } from '../store/loadStore';
import { readSettings } from '../store/settingsSlice';
import { logError } from '../utils/logError';

const FONT_SOURCES = {
  [FONTS.regular]: Nunito_400Regular,
  [FONTS.semiBold]: Nunito_600SemiBold,
  [FONTS.extraBold]: Nunito_800ExtraBold,
  ...IconSet.font,
};

async function startApp(services) {
  // The app is usable in the system font, so a font failure does not stop it.
  const fontsLoaded = loadAsync(FONT_SOURCES).catch((error) => logError('loadFonts', error));
  try {
    return { store: await loadStore(services) };
  } catch (error) {
    logError('loadStore', error);
    const { locale, theme } = await readSettings(services.settingsStorage);
    applyLocale(locale);
    return { failure: { error, theme } };
  } finally {
    await fontsLoaded;
  }
}

/** Returns `store` once the app is ready, `failure` if it cannot start, and `retryStartup`. */
export function useStartup(services) {
  const [result, setResult] = useState({});
  const runStartup = useCallback(() => startApp(services).then(setResult), [services]);

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  return { ...result, retryStartup: runStartup };
}
