import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useChildren } from '../../hooks/useChildren';
import { formatFullDate } from '../../i18n/formatDate';
import { ChildAvatar } from '../children/ChildAvatar';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';

export function ChildrenSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useChildren();

  return (
    <>
      <SectionHeading title={t('settings.children')} />
      <ListCard>
        {children.map((child) => (
          <ListRow
            key={child.id}
            leading={<ChildAvatar child={child} />}
            title={child.name}
            subtitle={t('settings.bornOn', { date: formatFullDate(child.birthDate) })}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate(ROUTES.editChild, { childId: child.id })}
          />
        ))}
        <ListRow
          leading={<IconBadge icon="plus" />}
          title={t('child.add')}
          onPress={() => navigation.navigate(ROUTES.addChild)}
        />
      </ListCard>
    </>
  );
}
