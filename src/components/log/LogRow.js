import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../../context/SnackbarContext';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../i18n/formatDate';
import { toCalendarDate } from '../../utils/calendarDate';
import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { RecordMenu } from '../RecordMenu';

/** A sleep or a feed. Pressing it edits it. `onDelete` rejects on failure. */
export function LogRow({
  child,
  start,
  icon,
  accent,
  title,
  subtitle,
  deleteTitle,
  deletedMessage,
  onEdit,
  onDelete,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const description = `${title} (${formatShortDate(toCalendarDate(start), today)})`;

  async function deleteLog() {
    await onDelete();
    showSnackbar(deletedMessage);
  }

  return (
    <ListRow
      leading={<IconBadge icon={icon} accent={accent} />}
      title={title}
      subtitle={subtitle}
      onPress={onEdit}
      control={
        <RecordMenu
          label={description}
          deleteTitle={deleteTitle}
          deleteMessage={t('log.deleteMessage', { description, name: child.name })}
          onEdit={onEdit}
          onDelete={deleteLog}
        />
      }
    />
  );
}
