import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UpcomingVisitRow } from '../../components/health/UpcomingVisitRow';
import { HomeTiles } from '../../components/log/HomeTiles';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SectionHeading } from '../../components/SectionHeading';
import { TabHeader } from '../../components/TabHeader';
import { AgeCard } from '../../components/timeline/AgeCard';
import { CorrectedAgeNotice } from '../../components/timeline/CorrectedAgeNotice';
import { MilestoneRow } from '../../components/timeline/MilestoneRow';
import { ROUTES } from '../../constants/routes';
import { buildTimeline, MILESTONE_COUNT } from '../../domain/timeline';
import { useActiveChild } from '../../hooks/useChildren';
import { useToday } from '../../hooks/useToday';

export function TimelineScreen({ navigation }) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const today = useToday();
  const periods = buildTimeline(child, today);
  const currentMilestone = periods.find((period) => period.state === 'current')?.milestone;

  function openMilestone(milestone) {
    navigation.navigate(ROUTES.milestone, { childId: child.id, milestoneId: milestone.id });
  }

  return (
    <Screen header={<TabHeader title={t('tabs.timeline')} />} isScrollable={false}>
      {/* A child switch scrolls to the top, except between twins, whose tiles stay in view. */}
      <ScrollArea key={child.birthDate}>
        <AgeCard
          child={child}
          today={today}
          currentMilestone={currentMilestone}
          onOpenMilestone={openMilestone}
        />
        <HomeTiles key={child.id} child={child} />
        <UpcomingVisitRow child={child} />
        <SectionHeading
          variant="heading"
          title={t('timeline.milestones')}
          detail={
            currentMilestone &&
            t('timeline.position', { number: currentMilestone.id, total: MILESTONE_COUNT })
          }
        />
        <CorrectedAgeNotice child={child} date={today} />
        <View>
          {periods.map((period) => (
            <MilestoneRow
              key={period.milestone.id}
              period={period}
              today={today}
              onPress={() => openMilestone(period.milestone)}
            />
          ))}
        </View>
      </ScrollArea>
    </Screen>
  );
}
