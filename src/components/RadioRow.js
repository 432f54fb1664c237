import { ListRow } from './ListRow';

/** A ListRow that is one option of a radio group. */
export function RadioRow({ isSelected, ...listRowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'check-circle' : 'circle-outline'}
      trailingIconColor={isSelected ? 'primary' : 'outline'}
      {...listRowProps}
    />
  );
}
