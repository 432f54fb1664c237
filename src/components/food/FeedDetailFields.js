import { useTranslation } from 'react-i18next';

import { LOG_ICONS } from '../../constants/logIcons';
import {
  AMOUNT_RANGE_ML,
  BREAST_KINDS,
  DURATION_PRESETS_MIN,
  DURATION_RANGE_MIN,
  FEED_TYPES,
  finishFeed,
  listAmountPresets,
} from '../../domain/feedLog';
import { parseWholeNumber } from '../../utils/parseDecimal';
import { Card } from '../Card';
import { ChoiceGroup } from '../ChoiceGroup';
import { FormField } from '../form/FormField';
import { DurationCard } from '../log/DurationCard';
import { TimerStateField } from '../log/TimerStateField';
import { SegmentedCard } from '../SegmentedCard';
import { QuantityField } from './QuantityField';

export function FeedTypeField() {
  const { t } = useTranslation();
  const segments = FEED_TYPES.map((type) => ({
    value: type,
    label: t(`food.types.${type}`),
    icon: LOG_ICONS[type],
    accent: 'food',
  }));

  return (
    <FormField name="type">
      {({ value, onChange }) => (
        <SegmentedCard segments={segments} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}

/** Keeps or stops the stored breast timer. */
export function FeedTimerFields({ child, values }) {
  const { t } = useTranslation();

  return (
    <DurationCard
      icon={LOG_ICONS.breast}
      accent="food"
      label={t('food.elapsed')}
      timerStart={values.isRunning ? values.start : null}
      minutes={parseWholeNumber(values.durationText)}
    >
      <TimerStateField
        child={child}
        accent="food"
        runningLabel={t('food.running')}
        finishedLabel={t('food.finished')}
        getFinishedValues={(now) => ({
          timerStoppedAt: now,
          durationText: String(finishFeed(values, now).durationMin),
        })}
      />
    </DurationCard>
  );
}

export function BreastFields({ isRunning }) {
  const { t } = useTranslation();
  const options = BREAST_KINDS.map((kind) => ({
    value: kind,
    label: t(`food.shortKinds.${kind}`),
  }));

  return (
    <Card>
      <FormField name="breastKind" label={t('food.side')}>
        {({ value, onChange }) => (
          <ChoiceGroup
            label={t('food.side')}
            accent="food"
            options={options}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {!isRunning && (
        <QuantityField
          name="durationText"
          label={t('food.duration')}
          unit={t('food.minuteUnit')}
          range={DURATION_RANGE_MIN}
          presets={DURATION_PRESETS_MIN}
        />
      )}
    </Card>
  );
}

export function BottleFields({ recentAmountsMl }) {
  const { t } = useTranslation();

  return (
    <Card>
      <QuantityField
        name="amountText"
        label={t('food.amount')}
        unit={t('food.milliliterUnit')}
        range={AMOUNT_RANGE_ML}
        presets={listAmountPresets(recentAmountsMl)}
      />
    </Card>
  );
}
