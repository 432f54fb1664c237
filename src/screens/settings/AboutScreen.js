import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/illustrations/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import sourceList from '../../data/sources.json';
import { formatFullDate } from '../../i18n/formatDate';
import { localizeText } from '../../i18n/i18n';

function SourceItem({ source }) {
  return (
    <View>
      <AppText variant="bodyStrong">{localizeText(source.name)}</AppText>
      <AppText variant="label">{localizeText(source.topic)}</AppText>
      <AppText variant="label" color="textMuted" selectable>
        {source.address}
      </AppText>
    </View>
  );
}

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <Logo size={88} />
        <AppText variant="display">{appConfig.expo.name}</AppText>
        <AppText variant="label" color="textMuted" align="center">
          {t('about.meaning')}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t('about.version', { version: appConfig.expo.version })}
        </AppText>
      </View>
      <SectionCard title={t('about.privacyTitle')} icon="shield-lock-outline" accent="sleep">
        <AppText>{t('about.privacy')}</AppText>
      </SectionCard>
      <SectionCard title={t('about.backupTitle')} icon="cellphone-arrow-down" accent="primary">
        <AppText>{t(Platform.OS === 'ios' ? 'about.backupIos' : 'about.backupAndroid')}</AppText>
        <AppText>{t('about.lostPhone')}</AppText>
      </SectionCard>
      <SectionCard title={t('about.guidanceTitle')} icon="hand-heart-outline" accent="diary">
        <AppText>{t('about.guidance')}</AppText>
        <TextLink
          hasChevron
          label={t('urgentHelp.link')}
          onPress={() => navigation.navigate(ROUTES.urgentHelp)}
        />
      </SectionCard>
      <SectionCard title={t('about.sourcesTitle')} icon="book-open-variant" accent="growth">
        <AppText>{t('about.sources', { date: formatFullDate(sourceList.compiledDate) })}</AppText>
        {sourceList.sources.map((source) => (
          <SourceItem key={source.id} source={source} />
        ))}
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingBottom: SPACING.sm },
});
