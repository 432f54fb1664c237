import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { getMaxRecordDate } from '../../domain/fieldSchemas';
import { getMilestone, getMilestoneWindow } from '../../domain/timeline';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { localizeText } from '../../i18n/i18n';
import {
  useDeleteSkillObservationMutation,
  useSaveSkillObservationMutation,
} from '../../store/milestoneEndpoints';
import { countDaysBetween } from '../../utils/calendarDate';
import { AppText } from '../AppText';
import { DateDialog } from '../form/DateDialog';
import { Icon } from '../Icon';
import { ActionSheet } from '../overlay/ActionSheet';
import { Touchable } from '../Touchable';

/** This long after a period has ended, today is unlikely to be the date, so the user is asked. */
const DATE_PROMPT_THRESHOLD_DAYS = 180;

/** A tap marks the skill as noticed. A tap on a noticed skill opens its menu. */
export function SkillRow({ child, milestoneId, skill, observation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const [saveObservation] = useSaveSkillObservationMutation();
  const [deleteObservation] = useDeleteSkillObservationMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDateOpen, setIsDateOpen] = useState(false);

  const title = localizeText(skill.text);
  const maxDate = getMaxRecordDate({
    birthDate: child.birthDate,
    today,
    storedDate: observation?.date,
  });
  const { endDate } = getMilestoneWindow(child, getMilestone(milestoneId));
  const observationKey = { childId: child.id, skillId: skill.id };
  const saveDate = (date) => saveObservation({ ...observationKey, date }).unwrap();
  const removeMark = () => deleteObservation(observationKey).unwrap();

  const changeDate = useQuickAction(saveDate);
  const unmarkSkill = useQuickAction(async () => {
    await removeMark();
    showSnackbar(t('skill.removed'), { onUndo: () => saveDate(observation.date) });
  });
  const markSkill = useQuickAction(async (date) => {
    await saveDate(date);
    showSnackbar(t('skill.saved', { name: child.name }), { onUndo: removeMark });
  });

  function handlePress() {
    if (observation) {
      setIsMenuOpen(true);
    } else if (countDaysBetween(endDate, today) > DATE_PROMPT_THRESHOLD_DAYS) {
      setIsDateOpen(true);
    } else {
      markSkill(maxDate);
    }
  }

  function openDiaryForm() {
    navigation.navigate(ROUTES.diaryForm, {
      childId: child.id,
      milestoneId,
      title,
      date: observation.date,
    });
  }

  const actions = [
    { label: t('skill.writeEntry'), icon: 'book-plus-outline', onPress: openDiaryForm },
    { label: t('skill.changeDate'), icon: 'calendar-edit', onPress: () => setIsDateOpen(true) },
    { label: t('skill.remove'), icon: 'undo-variant', onPress: unmarkSkill },
  ];

  return (
    <>
      <SkillButton
        title={title}
        noticedLabel={
          observation && t('skill.noticedOn', { date: formatDate(observation.date, today) })
        }
        onPress={handlePress}
      />
      {isMenuOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {isDateOpen && (
        <DateDialog
          title={t('skill.dateTitle')}
          initialDate={observation?.date ?? endDate}
          minDate={child.birthDate}
          maxDate={maxDate}
          onChange={observation ? changeDate : markSkill}
          onClose={() => setIsDateOpen(false)}
        />
      )}
    </>
  );
}

function SkillButton({ title, noticedLabel, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={noticedLabel ? `${title}, ${noticedLabel}` : title}
      accessibilityHint={noticedLabel ? undefined : t('skill.markHint')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={noticedLabel ? 'heart' : 'heart-outline'} color="growth" />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {noticedLabel && (
          <AppText variant="labelStrong" color="growth">
            {noticedLabel}
          </AppText>
        )}
      </View>
      {noticedLabel && <Icon name="dots-vertical" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: 6,
  },
  text: { flex: 1 },
});
