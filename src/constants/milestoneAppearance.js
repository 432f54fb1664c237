/** Icon and accent colour by milestone id. */
export const MILESTONE_APPEARANCE = {
  1: { icon: 'heart-outline', accent: 'diary' },
  2: { icon: 'emoticon-happy-outline', accent: 'food' },
  3: { icon: 'hand-back-right-outline', accent: 'sleep' },
  4: { icon: 'teddy-bear', accent: 'growth' },
  5: { icon: 'food-apple-outline', accent: 'diary' },
  6: { icon: 'rabbit-variant-outline', accent: 'food' },
  7: { icon: 'human-handsup', accent: 'sleep' },
  8: { icon: 'shoe-print', accent: 'growth' },
  9: { icon: 'watering-can-outline', accent: 'diary' },
  10: { icon: 'toy-brick-outline', accent: 'food' },
  11: { icon: 'crown-outline', accent: 'sleep' },
  12: { icon: 'chat-question-outline', accent: 'growth' },
  13: { icon: 'palette-outline', accent: 'diary' },
  14: { icon: 'kite-outline', accent: 'food' },
};
