import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/icon-font/glyphMap.json';
import iconFont from '../../assets/icon-font/icons.ttf';

/** To add an icon, list it in assets/icon-font/names.json and run `npm run build:icon-font`. */
export const IconSet = createIconSet(glyphMap, 'varde-icons', iconFont);
