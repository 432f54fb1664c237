import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../hooks/useChildren';
import { ChildAvatar } from '../children/ChildAvatar';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../overlay/OptionSheet';

/** Names the child whose diary is exported. With siblings, it opens a choice of child. */
export function ChildSelect({ child, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useChildren().map((option) => ({
    value: option.id,
    label: option.name,
    leading: <ChildAvatar child={option} />,
  }));
  const buttonProps = options.length > 1 && {
    subtitle: t('diaryExport.changeChild'),
    trailingIcon: 'chevron-down',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <ListCard>
        <ListRow leading={<ChildAvatar child={child} />} title={child.name} {...buttonProps} />
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title={t('diaryExport.chooseChild')}
          options={options}
          value={child.id}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
