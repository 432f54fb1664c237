import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { useShowSnackbar } from '../../context/SnackbarContext';
import contacts from '../../data/urgentHelp.json';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { localizeText } from '../../i18n/i18n';

const CONTACT_ICONS = {
  emergency: 'ambulance',
  outOfHours: 'stethoscope',
  poison: 'flask-outline',
  healthCentre: 'home-heart',
  parentSupport: 'hand-heart-outline',
};

function CallButton({ phoneNumber }) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useGuardedAction(
    () => Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`),
    {
      onError: () => showSnackbar(t('urgentHelp.callFailed', { phoneNumber })),
    },
  );

  return (
    <Button
      variant="tonal"
      icon="phone-outline"
      label={t('urgentHelp.call', { phoneNumber })}
      onPress={runAction}
    />
  );
}

export function UrgentHelpScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('urgentHelp.title')} />}>
      <Footnote text={t('urgentHelp.intro')} />
      {contacts.map((contact) => (
        <SectionCard
          key={contact.id}
          title={localizeText(contact.title)}
          icon={CONTACT_ICONS[contact.id]}
        >
          {contact.phoneNumber && <CallButton phoneNumber={contact.phoneNumber} />}
          <AppText>{localizeText(contact.intro)}</AppText>
          <BulletList accent="primary" items={contact.situations.map(localizeText)} />
        </SectionCard>
      ))}
    </Screen>
  );
}
