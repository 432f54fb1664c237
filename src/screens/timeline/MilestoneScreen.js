import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { AdviceCard } from '../../components/timeline/AdviceCard';
import { MilestoneIntro } from '../../components/timeline/MilestoneIntro';
import { SkillList } from '../../components/timeline/SkillList';
import { getMilestone, MILESTONE_COUNT } from '../../domain/timeline';
import { useChild } from '../../hooks/useChildren';
import { localizeText } from '../../i18n/i18n';

export function MilestoneScreen({ route }) {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const milestone = getMilestone(route.params.milestoneId);
  const title = t('milestone.title', { number: milestone.id, total: MILESTONE_COUNT });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <MilestoneIntro child={child} milestone={milestone} />
      <SectionCard title={t('milestone.skills')} icon="sprout-outline" accent="growth">
        <AppText variant="label" color="textMuted">
          {t('milestone.skillsIntro')}
        </AppText>
        <SkillList child={child} milestone={milestone} />
      </SectionCard>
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
