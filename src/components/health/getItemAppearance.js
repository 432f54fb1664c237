import { getVaccine } from '../../domain/vaccination';

const VACCINE_ROUTE_ICONS = { oral: 'eyedropper', injection: 'needle' };

/** Returns the `icon` and the `accent` of a check-up or a dose. */
export function getItemAppearance(item) {
  if (item.kind === 'checkup') {
    return { icon: 'stethoscope', accent: 'primary' };
  }
  return { icon: VACCINE_ROUTE_ICONS[getVaccine(item).route], accent: 'growth' };
}
