import { useTranslation } from 'react-i18next';

import { HomeTile } from './HomeTile';

/**
 * Renders `children(data)`, a HomeTile, once `query` has data. Until then it shows a tile with the
 * same `appearance` (icon, accent and title), which repeats the read when pressed.
 */
export function QueryTile({ query, appearance, children }) {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <HomeTile
        {...appearance}
        status={t('log.tileReadFailed')}
        actionIcon="refresh-circle"
        actionLabel={`${appearance.title}: ${t('common.retry')}`}
        onPress={query.refetch}
      />
    );
  }
  if (query.currentData === undefined) {
    return <HomeTile {...appearance} actionLabel={appearance.title} onPress={query.refetch} />;
  }
  return children(query.currentData);
}
