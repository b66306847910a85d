import { channelLogProblems } from './channelLog.js';

export const channelsProblems = {
  ...channelLogProblems,
  notAnAddress: {
    en: 'Paste the whole address. It starts with https:// or webcal://.',
    de: 'Fügen Sie die ganze Adresse ein. Sie beginnt mit https:// oder webcal://.',
    hr: 'Zalijepite cijelu adresu. Počinje s https:// ili webcal://.',
  },
  addressNotSecure: {
    en: "Use an https:// address. Plain http:// works only for hosts listed in the server's CHANNEL_ALLOW_HOSTS.",
    de: 'Verwenden Sie eine https://-Adresse. http:// geht nur für Hosts, die in CHANNEL_ALLOW_HOSTS des Servers stehen.',
    hr: 'Upotrijebite adresu s https://. Obični http:// radi samo za poslužitelje navedene u postavci CHANNEL_ALLOW_HOSTS.',
  },
  addressPrivate: {
    en: 'This address leads to a private network. The server calls it only if CHANNEL_ALLOW_HOSTS lists it.',
    de: 'Diese Adresse führt in ein privates Netz. Der Server ruft sie nur auf, wenn sie in CHANNEL_ALLOW_HOSTS steht.',
    hr: 'Ova adresa vodi u privatnu mrežu. Poslužitelj je poziva samo ako je navedena u postavci CHANNEL_ALLOW_HOSTS.',
  },
  addressIsOurs: {
    en: "This is the address that you give to the site. Paste the site's own calendar address here.",
    de: 'Das ist die Adresse, die Sie dem Portal geben. Fügen Sie hier die Kalenderadresse des Portals ein.',
    hr: 'Ovo je adresa koju dajete portalu. Ovdje zalijepite adresu kalendara samog portala.',
  },
  alreadyConnected: {
    status: 409,
    en: 'This is connected already, as {{name}}. A second connection would double its bookings.',
    de: 'Das ist bereits als {{name}} verbunden. Eine zweite Verbindung würde die Buchungen verdoppeln.',
    hr: 'Ovo je već povezano kao {{name}}. Druga veza udvostručila bi rezervacije.',
  },
  channelFixed: {
    status: 409,
    en: "A channel's format and unit cannot change. Remove it and connect a new one.",
    de: 'Format und Einheit eines Kanals lassen sich nicht ändern. Entfernen Sie ihn und verbinden Sie einen neuen.',
    hr: 'Format i jedinica kanala ne mogu se mijenjati. Uklonite ga i povežite novi.',
  },
  roomCodeNeeded: {
    en: 'Give at least one unit its room code.',
    de: 'Geben Sie mindestens einer Einheit ihren Zimmercode.',
    hr: 'Upišite šifru sobe za barem jednu jedinicu.',
  },
  notARoomCode: {
    en: 'A room code has 1 to 8 characters.',
    de: 'Ein Zimmercode hat 1 bis 8 Zeichen.',
    hr: 'Šifra sobe ima od 1 do 8 znakova.',
  },
  roomCodeTwice: {
    en: 'Each unit needs its own room code.',
    de: 'Jede Einheit braucht ihren eigenen Zimmercode.',
    hr: 'Svaka jedinica treba vlastitu šifru sobe.',
  },
  unitHasTwoCodes: {
    en: 'A unit can have only one room code.',
    de: 'Eine Einheit kann nur einen Zimmercode haben.',
    hr: 'Jedinica može imati samo jednu šifru sobe.',
  },
  notFromFeed: {
    status: 409,
    en: 'This is not in a connected calendar.',
    de: 'Das steht in keinem verbundenen Kalender.',
    hr: 'Ovo nije ni u jednom povezanom kalendaru.',
  },
  outsideBlock: {
    en: 'Choose nights from {{checkIn, date}} to {{checkOut, date}}.',
    de: 'Wählen Sie Nächte vom {{checkIn, date}} bis {{checkOut, date}}.',
    hr: 'Odaberite noći od {{checkIn, date}} do {{checkOut, date}}.',
  },
  cannotBecomeBlock: {
    status: 409,
    en: 'Only a confirmed stay without an invoice can become a block.',
    de: 'Nur ein bestätigter Aufenthalt ohne Rechnung kann zur Sperre werden.',
    hr: 'Samo potvrđeni boravak bez računa može postati blokada.',
  },
  channelBusy: {
    status: 503,
    en: 'This channel is being synced. Try again in a moment.',
    de: 'Dieser Kanal wird gerade abgeglichen. Versuchen Sie es gleich noch einmal.',
    hr: 'Ovaj se kanal upravo sinkronizira. Pokušajte ponovno za trenutak.',
  },
};
