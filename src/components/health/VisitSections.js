import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isOpen } from '../../domain/visits';
import { findVisitToPrepare, groupVisits, listOutstandingDoses } from '../../domain/visitSections';
import { useToday } from '../../hooks/useToday';
import { listVisitFacts } from '../../i18n/formatVisit';
import { joinWithDot } from '../../utils/text';
import { EmptyState } from '../EmptyState';
import { ListCard } from '../ListCard';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { SectionHeading } from '../SectionHeading';
import { DoneVisitCard } from './DoneVisitCard';
import { EarlierVisits } from './EarlierVisits';
import { IllnessNotice } from './IllnessNotice';
import { NextVisitCard } from './NextVisitCard';
import { OutstandingDosesCard } from './OutstandingDosesCard';
import { ProgrammeNotes } from './ProgrammeNotes';
import { RecentVisitCard } from './RecentVisitCard';
import { RepeatedTapGuard } from './RepeatedTapGuard';
import { SchoolBagIllustration } from './SchoolBagIllustration';
import { QuestionsRow, VisitSummaryRow } from './VisitLinkRows';
import { VisitRow } from './VisitRow';

/** The content of the Health centre tab. */
export function VisitSections({ child, visits }) {
  const { t } = useTranslation();
  const today = useToday();
  const { recent, withOutstandingDoses, doneToday, next, earlier, later } = groupVisits(
    visits,
    today,
  );
  const visitToPrepare = findVisitToPrepare({ recent, next });
  const nextOpenVisit = [next, ...later].filter(Boolean).find(isOpen);
  const removableRowCount =
    recent.length + withOutstandingDoses.flatMap(listOutstandingDoses).length;

  return (
    <RepeatedTapGuard layoutKey={removableRowCount} style={styles.column}>
      {recent.map((visit) => (
        <RecentVisitCard key={visit.id} child={child} visit={visit} nextVisit={nextOpenVisit} />
      ))}
      {withOutstandingDoses.map((visit) => (
        <OutstandingDosesCard key={visit.id} child={child} visit={visit} />
      ))}
      {doneToday.map((visit) => (
        <DoneVisitCard key={visit.id} child={child} visit={visit} />
      ))}
      {next && <NextVisitCard key={next.id} child={child} visit={next} />}
      {!visitToPrepare && (
        <EmptyState
          illustration={<SchoolBagIllustration />}
          title={t('health.finished.title')}
          message={t('health.finished.message')}
        />
      )}
      {next && <ReminderOffer />}
      <ListCard>
        {visitToPrepare && (
          <QuestionsRow
            child={child}
            visit={visitToPrepare}
            hasVisitLabel={recent.length > 0}
            maxLineCount={2}
          />
        )}
        <VisitSummaryRow child={child} visit={visitToPrepare} />
      </ListCard>
      {earlier.length > 0 && <EarlierVisits child={child} visits={earlier} />}
      {later.length > 0 && <LaterVisits child={child} visits={later} />}
      <IllnessNotice child={child} />
      <ProgrammeNotes child={child} />
    </RepeatedTapGuard>
  );
}

function LaterVisits({ child, visits }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('health.later')} />
      <ListCard>
        {visits.map((visit) => (
          <VisitRow
            key={visit.id}
            child={child}
            visit={visit}
            accent="sleep"
            detail={joinWithDot(listVisitFacts(visit))}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
});
