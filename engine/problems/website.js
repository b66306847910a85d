// Guests read most of these, so none names another guest or one of the owner's rate plans.
export const websiteProblems = {
  notASubdomain: {
    en: 'Use 3 to 30 lowercase letters, digits and hyphens, with no hyphen at either end.',
    de: 'Verwenden Sie 3 bis 30 Kleinbuchstaben, Ziffern und Bindestriche, ohne Bindestrich am Anfang oder Ende.',
    hr: 'Upotrijebite od 3 do 30 malih slova, znamenki i crtica, bez crtice na početku ili kraju.',
  },
  subdomainTaken: {
    status: 409,
    en: 'This subdomain is taken. Choose another.',
    de: 'Diese Subdomain ist vergeben. Wählen Sie eine andere.',
    hr: 'Ova je poddomena zauzeta. Odaberite drugu.',
  },
  websiteNeedsUnit: {
    en: 'Choose at least one unit that is switched on.',
    de: 'Wählen Sie mindestens eine eingeschaltete Einheit.',
    hr: 'Odaberite barem jednu uključenu jedinicu.',
  },
  arrivalPassed: {
    en: 'Check-in cannot be in the past.',
    de: 'Die Anreise kann nicht in der Vergangenheit liegen.',
    hr: 'Dolazak ne može biti u prošlosti.',
  },
  nightsTaken: {
    status: 409,
    en: 'Sorry, some of these nights are already taken.',
    de: 'Leider sind einige dieser Nächte bereits vergeben.',
    hr: 'Nažalost, neke od ovih noći već su zauzete.',
  },
  notOnSale: {
    en: 'These dates cannot be booked online.',
    de: 'Dieser Zeitraum ist nicht online buchbar.',
    hr: 'Ovi se datumi ne mogu rezervirati putem interneta.',
  },
  tooFewNights: {
    en: 'The minimum stay for these dates is {{nights}} nights.',
    de: 'Der Mindestaufenthalt in diesem Zeitraum beträgt {{nights}} Nächte.',
    hr: 'Najmanji broj noćenja za ove datume je {{nights}}.',
  },
  tooManyNights: {
    en: 'The most nights that can be booked for these dates is {{nights}}.',
    de: 'Höchstzahl der Nächte in diesem Zeitraum: {{nights}}.',
    hr: 'Najveći broj noćenja za ove datume je {{nights}}.',
  },
  priceChanged: {
    status: 409,
    en: 'The price has just changed. Please check it and send your request again.',
    de: 'Der Preis hat sich gerade geändert. Bitte prüfen Sie ihn und senden Sie die Anfrage erneut.',
    hr: 'Cijena se upravo promijenila. Provjerite je i ponovno pošaljite upit.',
  },
  tooManyOpenRequests: {
    status: 429,
    en: "{{max}} requests from this email or network are still open. Please wait for the host's answer.",
    de: 'Von dieser E-Mail-Adresse oder diesem Netzwerk sind noch {{max}} Anfragen offen. Bitte warten Sie auf die Antwort des Gastgebers.',
    hr: 'S ove e-adrese ili mreže još su otvorena {{max}} upita. Pričekajte odgovor domaćina.',
  },
  previewOnly: {
    en: 'This is a preview, so no request was sent.',
    de: 'Dies ist eine Vorschau, daher wurde keine Anfrage gesendet.',
    hr: 'Ovo je pregled pa upit nije poslan.',
  },
};
