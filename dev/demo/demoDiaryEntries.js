/** `pictureNames` are files in ./pictures, cover first. `isMilestone` links the period of that day. */
export const BABY_ENTRIES = [
  {
    daysAgo: 3,
    isMilestone: true,
    pictureNames: ['smile', 'teddy', 'bath'],
    title: { en: 'A real smile', nb: 'Et ekte smil' },
    body: {
      en: 'Right after the morning feed, and clearly meant for us. We both dropped everything and spent half an hour trying to get another.\n\nThe next one went to the teddy. The duck in the bath got only a long, serious look.',
      nb: 'Rett etter morgenmåltidet, og helt tydelig ment for oss. Vi slapp alt vi hadde i hendene og brukte en halvtime på å få ett til.\n\nDet neste gikk til bamsen. Badeanda fikk bare et langt og alvorlig blikk.',
    },
  },
  {
    daysAgo: 9,
    pictureNames: [],
    title: { en: 'A long talk with the lamp', nb: 'En lang prat med lampa' },
    body: {
      en: 'Ten minutes of cooing at the kitchen lamp. Emil says that he understood all of it.',
      nb: 'Ti minutter med pludring til kjøkkenlampa. Emil sier at han forsto alt sammen.',
    },
  },
  {
    daysAgo: 15,
    pictureNames: ['moon'],
    title: { en: 'Five hours in a row', nb: 'Fem timer i strekk' },
    body: {
      en: 'Asleep from eleven to four. We woke up twice anyway, just to listen.',
      nb: 'Sov fra elleve til fire. Vi våknet to ganger likevel, bare for å lytte.',
    },
  },
  {
    daysAgo: 41,
    pictureNames: ['pram', 'cairn'],
    title: { en: 'Out with the pram', nb: 'På trilletur' },
    body: {
      en: 'Forty minutes to get dressed, and asleep before the gate. Emil led the way and showed us his cairn.',
      nb: 'Førti minutter på å kle på, og sovnet før porten. Emil gikk foran og viste oss varden sin.',
    },
  },
  {
    daysAgo: 67,
    isMilestone: true,
    pictureNames: ['teddy'],
    title: { en: 'Home at last', nb: 'Endelig hjemme' },
    body: {
      en: 'We have never driven so slowly. Emil had hung up flags and put his own teddy by the cot.',
      nb: 'Vi har aldri kjørt så sakte. Emil hadde hengt opp vimpler og satt sin egen bamse ved senga.',
    },
  },
];

export const SIBLING_ENTRIES = [
  {
    daysAgo: 12,
    pictureNames: [],
    title: { en: 'Where does the dark go?', nb: 'Hvor blir det av mørket?' },
    body: {
      en: 'Asked at breakfast. His own answer: under the sofa.',
      nb: 'Dagens spørsmål ved frokosten. Hans eget svar: under sofaen.',
    },
  },
  {
    daysAgo: 104,
    isMilestone: true,
    pictureNames: ['cairn'],
    title: { en: 'All the way to the top', nb: 'Helt til topps' },
    body: {
      en: 'Walked the whole way, with eleven stops for blueberries, and put the top stone on the cairn.',
      nb: 'Gikk hele veien selv, med elleve stopp for blåbær, og la den øverste steinen på varden.',
    },
  },
];
