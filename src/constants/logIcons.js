/** Icon names for sleep and for each feed type. */
export const LOG_ICONS = {
  sleep: 'weather-night',
  daytimeSleep: 'white-balance-sunny',
  breast: 'mother-nurse',
  bottle: 'baby-bottle-outline',
  solids: 'bowl-mix-outline',
};
