import { useTranslation } from 'react-i18next';

import { AdviceCard } from '../../components/AdviceCard';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Button } from '../../components/Button';
import { MilestoneEntries } from '../../components/diary/MilestoneEntries';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { MilestoneIntro } from '../../components/timeline/MilestoneIntro';
import { SkillList } from '../../components/timeline/SkillList';
import { ROUTES } from '../../constants/routes';
import { getMilestone, MILESTONE_COUNT } from '../../domain/timeline';
import { useChild } from '../../hooks/useChildren';
import { localizeText } from '../../i18n/i18n';

export function MilestoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const milestone = getMilestone(route.params.milestoneId);
  const title = t('milestone.title', { number: milestone.id, total: MILESTONE_COUNT });

  function addDiaryEntry() {
    navigation.navigate(ROUTES.diaryForm, { childId: child.id, milestoneId: milestone.id });
  }

  const footer = (
    <Button icon="book-plus-outline" label={t('milestone.addDiaryEntry')} onPress={addDiaryEntry} />
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <MilestoneIntro child={child} milestone={milestone} />
      <SectionCard title={t('milestone.skills')} icon="sprout-outline" accent="growth">
        <AppText variant="label" color="textMuted">
          {t('milestone.skillsIntro')}
        </AppText>
        <SkillList child={child} milestone={milestone} />
      </SectionCard>
      <MilestoneEntries child={child} milestoneId={milestone.id} />
      <SectionCard title={t('milestone.signs')} icon="eye-outline" accent="primary">
        <BulletList accent="primary" items={milestone.signs.map(localizeText)} />
      </SectionCard>
      <SectionCard title={t('milestone.restlessness')} icon="weather-partly-cloudy" accent="sleep">
        <AppText>{localizeText(milestone.restlessness)}</AppText>
      </SectionCard>
      <SectionCard title={t('milestone.calmingTips')} icon="hand-heart-outline" accent="diary">
        <BulletList accent="diary" items={milestone.calmingTips.map(localizeText)} />
      </SectionCard>
      <AdviceCard adviceLines={milestone.seekAdvice.map(localizeText)} />
      <Footnote text={localizeText(milestone.source)} />
    </Screen>
  );
}
