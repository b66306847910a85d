// Invented people: each first name is paired with each family name of its country.
const PEOPLE = [
  ['DEU', ['Lena', 'Jonas', 'Katrin', 'Felix'], ['Vogt', 'Brückner', 'Seidel', 'Hartmann']],
  ['HRV', ['Ivana', 'Marko', 'Petra', 'Luka'], ['Đurđević', 'Barišić', 'Kovač', 'Šimunović']],
  ['ITA', ['Giulia', 'Matteo', 'Chiara', 'Nicolò'], ['Ferraro', 'Bellini', "D'Amico", 'Conti']],
  ['GBR', ['Olivia', 'Tom', 'Priya', 'Callum'], ['Ashworth', 'Okafor', 'Bennett', 'Reid']],
  ['POL', ['Zofia', 'Paweł', 'Marta', 'Jakub'], ['Wójcik', 'Mazur', 'Kołodziej', 'Król']],
  ['NLD', ['Sanne', 'Daan', 'Fleur', 'Bram'], ['de Wit', 'Visser', 'van Dijk', 'Smit']],
  ['AUT', ['Theresa', 'Lukas', 'Anna', 'Florian'], ['Gruber', 'Pichler', 'Höller', 'Moser']],
];

export const pick = (list, number) => list[number % list.length];

/** The same guest for the same number, and a different one for each of the first hundred. */
export function inventGuest(number) {
  const [nationality, firstNames, lastNames] = pick(PEOPLE, number);
  const round = Math.floor(number / PEOPLE.length);
  return {
    contact: {
      firstName: pick(firstNames, round + Math.floor(round / lastNames.length)),
      lastName: pick(lastNames, round),
      email: `guest${number}@example.com`,
      phone: `+44 7700 900${String(number).padStart(3, '0')}`,
    },
    document: {
      docType: pick(['passport', 'idCard'], number),
      docNumber: `DEMO${10_000 + number}`,
      nationality,
      birthDate: `${1960 + ((number * 7) % 40)}-0${1 + (number % 9)}-1${number % 10}`,
    },
  };
}
