import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVaccinationGuidance, getVaccine, listVaccinationNotes } from '../../domain/vaccination';
import { isOpen } from '../../domain/visits';
import { localizeText } from '../../i18n/i18n';
import { AdviceCard } from '../AdviceCard';
import { AppText } from '../AppText';
import { BulletList } from '../BulletList';
import { SectionCard } from '../SectionCard';

function TitledParagraph({ title, text }) {
  return (
    <View>
      <AppText variant="bodyStrong">{localizeText(title)}</AppText>
      <AppText>{localizeText(text)}</AppText>
    </View>
  );
}

/** For a visit with doses: what they protect against, and what to know before and after. */
export function VaccineGuidance({ child, visit }) {
  const { t } = useTranslation();
  const { preparations, reactions, seekAdvice } = getVaccinationGuidance(child, visit);

  return (
    <>
      <SectionCard
        title={t('health.sections.vaccines', { count: visit.doses.length })}
        icon="shield-check-outline"
        accent="growth"
      >
        {visit.doses.map(getVaccine).map((vaccine) => (
          <TitledParagraph key={vaccine.id} title={vaccine.name} text={vaccine.description} />
        ))}
        <AppText variant="label" color="textMuted">
          {t('health.voluntaryNote')}
        </AppText>
      </SectionCard>
      {visit.doses.some(isOpen) && (
        <SectionCard
          title={t('health.sections.preparations')}
          icon="lightbulb-on-outline"
          accent="food"
        >
          <BulletList accent="food" items={preparations.map(localizeText)} />
        </SectionCard>
      )}
      <SectionCard title={t('health.sections.reactions')} icon="hand-heart-outline" accent="sleep">
        <BulletList accent="sleep" items={reactions.map(localizeText)} />
      </SectionCard>
      <AdviceCard intro={t('health.adviceIntro')} adviceLines={seekAdvice.map(localizeText)} />
    </>
  );
}

/** The vaccines that only some children are offered. Renders nothing for a visit without any. */
export function VaccinationNotes({ visit }) {
  const { t } = useTranslation();
  const notes = listVaccinationNotes(visit);

  if (notes.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('health.sections.notes')} icon="information-outline" accent="primary">
      {notes.map((note) => (
        <TitledParagraph key={note.id} title={note.title} text={note.text} />
      ))}
    </SectionCard>
  );
}
