import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../hooks/useChildren';
import { ChildAvatar } from '../children/ChildAvatar';
import { ChildOptionSheet } from '../children/ChildOptionSheet';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

/** Names the child whose diary is exported. With siblings, it opens a choice of child. */
export function ChildSelect({ child, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSiblings = useChildren().length > 1;
  const buttonProps = hasSiblings && {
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
        <ChildOptionSheet
          title={t('diaryExport.chooseChild')}
          value={child.id}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
