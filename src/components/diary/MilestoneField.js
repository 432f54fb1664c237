import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MILESTONE_APPEARANCE } from '../../constants/milestoneAppearance';
import { buildTimeline } from '../../domain/timeline';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatDate';
import { formatEntryMilestone } from '../../i18n/formatDiaryEntry';
import { localizeText } from '../../i18n/i18n';
import { joinWithDot } from '../../utils/text';
import { FormField } from '../form/FormField';
import { PickerButton } from '../form/PickerButton';
import { IconBadge } from '../IconBadge';
import { OptionSheet } from '../overlay/OptionSheet';

function MilestoneSheet({ child, ...sheetProps }) {
  const { t } = useTranslation();
  const today = useToday();

  const options = [
    { value: null, label: t('diary.noMilestone'), leading: <IconBadge icon="minus" /> },
    ...buildTimeline(child, today).map(({ milestone, state, startDate, endDate }) => ({
      value: milestone.id,
      label: localizeText(milestone.title),
      subtitle: joinWithDot([
        state === 'current' && t('timeline.states.current'),
        formatDateRange(startDate, endDate, today),
      ]),
      leading: <IconBadge {...MILESTONE_APPEARANCE[milestone.id]} />,
    })),
  ];
  return <OptionSheet title={t('diary.milestone')} options={options} {...sheetProps} />;
}

export function MilestoneField({ child }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FormField name="milestoneId" label={t('diary.milestone')}>
      {({ value, onChange }) => (
        <>
          <PickerButton
            label={t('diary.milestone')}
            icon="flag-variant-outline"
            text={formatEntryMilestone({ milestoneId: value })}
            placeholder={t('diary.noMilestone')}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <MilestoneSheet
              child={child}
              value={value}
              onChange={onChange}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
