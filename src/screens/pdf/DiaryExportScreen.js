import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { ChildSelect } from '../../components/pdf/ChildSelect';
import { EmptyRange } from '../../components/pdf/EmptyRange';
import { ExportFooter } from '../../components/pdf/ExportFooter';
import { RangeInputs } from '../../components/pdf/RangeInputs';
import { RangeOptions } from '../../components/pdf/RangeOptions';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { ROUTES } from '../../constants/routes';
import { getPresetRanges, planExportParts } from '../../domain/diaryExport';
import { useChild } from '../../hooks/useChildren';
import { useToday } from '../../hooks/useToday';
import { useGetDiaryOutlineQuery } from '../../store/diaryEndpoints';

function ExportOptions({ child, outline, onChangeChild, onPreview }) {
  const { t } = useTranslation();
  const today = useToday();
  const presetRanges = getPresetRanges({ birthDate: child.birthDate, today, outline });
  const [rangeName, setRangeName] = useState('everything');
  const [customRange, setCustomRange] = useState(presetRanges.everything);
  const [isCoverPhotoOnly, setIsCoverPhotoOnly] = useState(false);

  const rangesByName = { ...presetRanges, custom: customRange };
  const options = { ...rangesByName[rangeName], isCoverPhotoOnly };
  const parts = planExportParts(outline, options);

  return (
    <Screen
      header={<ScreenHeader title={t('diaryExport.title')} />}
      footer={<ExportFooter parts={parts} onPreview={() => onPreview(options)} />}
    >
      <ChildSelect child={child} onChange={onChangeChild} />
      <SectionHeading title={t('diaryExport.period')} />
      <RangeOptions
        rangesByName={rangesByName}
        outline={outline}
        selectedName={rangeName}
        onSelect={setRangeName}
      >
        {rangeName === 'custom' && (
          <RangeInputs
            range={customRange}
            maxRange={presetRanges.everything}
            onChange={setCustomRange}
          />
        )}
      </RangeOptions>
      <ListCard>
        <SwitchRow
          leading={<IconBadge icon="image-outline" accent="diary" />}
          title={t('diaryExport.coverPhotoOnly')}
          value={isCoverPhotoOnly}
          onChange={setIsCoverPhotoOnly}
        />
      </ListCard>
      {parts.length > 1 && (
        <Notice
          icon="book-multiple-outline"
          message={t('diaryExport.partsNotice', { partCount: parts.length })}
        />
      )}
    </Screen>
  );
}

function EmptyDiary({ child, onChangeChild }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('diaryExport.title')} />}>
      <ChildSelect child={child} onChange={onChangeChild} />
      <EmptyRange childId={child.id} />
    </Screen>
  );
}

export function DiaryExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const child = useChild(childId);
  const query = useGetDiaryOutlineQuery(childId);
  const changeChild = (newChildId) => navigation.setParams({ childId: newChildId });

  return (
    <QueryScreen key={childId} query={query} title={t('diaryExport.title')}>
      {(outline) =>
        outline.length === 0 ? (
          <EmptyDiary child={child} onChangeChild={changeChild} />
        ) : (
          <ExportOptions
            child={child}
            outline={outline}
            onChangeChild={changeChild}
            onPreview={(options) =>
              navigation.navigate(ROUTES.diaryPreview, { childId, ...options })
            }
          />
        )
      }
    </QueryScreen>
  );
}
