export const pricingProblems = {
  planSwitchedOff: {
    en: 'The rate plan "{{plan}}" is switched off.',
    de: 'Der Tarif „{{plan}}“ ist ausgeschaltet.',
    hr: 'Cjenik „{{plan}}” je isključen.',
  },
  planNotForUnit: {
    en: 'The rate plan "{{plan}}" is not offered for {{unit}}.',
    de: 'Der Tarif „{{plan}}“ gilt nicht für {{unit}}.',
    hr: 'Cjenik „{{plan}}” ne vrijedi za {{unit}}.',
  },
  planMissesNight: {
    en: 'The rate plan "{{plan}}" does not cover the night of {{date, date}}.',
    de: 'Der Tarif „{{plan}}“ gilt nicht für die Nacht vom {{date, date}}.',
    hr: 'Cjenik „{{plan}}” ne pokriva noć {{date, date}}',
  },
  minStay: {
    en: '"{{plan}}" needs a stay of at least {{nights}} nights.',
    de: '„{{plan}}“ gilt ab {{nights}} Nächten.',
    hr: 'Najmanji broj noćenja za „{{plan}}” je {{nights}}.',
  },
  maxStay: {
    en: 'The most nights that "{{plan}}" allows is {{nights}}.',
    de: 'Die Höchstzahl der Nächte für „{{plan}}“ ist {{nights}}.',
    hr: 'Najveći broj noćenja za „{{plan}}” je {{nights}}.',
  },
  extraSwitchedOff: {
    en: 'The extra "{{name}}" is switched off.',
    de: 'Das Extra „{{name}}“ ist ausgeschaltet.',
    hr: 'Dodatak „{{name}}” je isključen.',
  },
  promoUnknown: {
    en: 'No promotion has the code {{code}}.',
    de: 'Keine Aktion hat den Code {{code}}.',
    hr: 'Nijedna promocija nema kod {{code}}.',
  },
  promoSwitchedOff: {
    en: '"{{name}}" is switched off.',
    de: '„{{name}}“ ist ausgeschaltet.',
    hr: 'Promocija „{{name}}” je isključena.',
  },
  promoUsedUp: {
    en: '"{{name}}" has been used up.',
    de: '„{{name}}“ ist aufgebraucht.',
    hr: 'Promocija „{{name}}” je iskorištena.',
  },
  promoBookedTooEarly: {
    en: '"{{name}}" is for bookings made from {{date, date}}.',
    de: '„{{name}}“ gilt für Buchungen ab dem {{date, date}}.',
    hr: '„{{name}}” vrijedi za rezervacije napravljene od {{date, date}}',
  },
  promoBookedTooLate: {
    en: '"{{name}}" was for bookings made by {{date, date}}.',
    de: '„{{name}}“ galt für Buchungen bis zum {{date, date}}.',
    hr: '„{{name}}” vrijedi za rezervacije napravljene do {{date, date}}',
  },
  promoStayTooEarly: {
    en: '"{{name}}" is for nights from {{date, date}}.',
    de: '„{{name}}“ gilt für Nächte ab dem {{date, date}}.',
    hr: '„{{name}}” vrijedi za noćenja od {{date, date}}',
  },
  promoStayTooLate: {
    en: '"{{name}}" is for nights up to {{date, date}}.',
    de: '„{{name}}“ gilt für Nächte bis zum {{date, date}}.',
    hr: '„{{name}}” vrijedi za noćenja do {{date, date}}',
  },
  promoMinNights: {
    en: '"{{name}}" needs at least {{nights}} nights.',
    de: '„{{name}}“ gilt ab {{nights}} Nächten.',
    hr: 'Najmanji broj noćenja za „{{name}}” je {{nights}}.',
  },
  promoNotBest: {
    en: '"{{name}}" is not added, because only one promotion applies.',
    de: '„{{name}}“ kommt nicht hinzu, da nur eine Aktion gilt.',
    hr: '„{{name}}” se ne dodaje jer vrijedi samo jedna promocija.',
  },
  promoWithFixedPrice: {
    en: 'An agreed or channel price takes no promotion.',
    de: 'Auf einen vereinbarten Preis oder Kanalpreis gibt es keine Aktion.',
    hr: 'Na dogovorenu cijenu ili cijenu s kanala ne primjenjuje se promocija.',
  },
};
