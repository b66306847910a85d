// Redraws the invented passports in soak/support/family/, which are committed so that the season's
// walk needs no font.
//   node soak/support/drawFamily.js
import { fileURLToPath } from 'node:url';

import { writeFrames } from '../../mrz/tools/frames/folder.js';
import { shootDocument } from '../../mrz/tools/frames/frame.js';
import { buildMrz } from '../../mrz/tools/frames/holder.js';
import { makeRandom } from '../../mrz/tools/random.js';

const SEED = 3;
const SHARED = { lastName: 'GRUENWALDT', country: 'D', docExpiry: '2029-03-14', optional: '' };
const FAMILY = [
  { firstName: 'JOERG', sex: 'M', birthDate: '1984-03-12', docNumber: 'C7KX41PT2' },
  { firstName: 'ANNIKA', sex: 'F', birthDate: '1986-11-02', docNumber: 'C3MT81RK7' },
  { firstName: 'LENA', sex: 'F', birthDate: '2015-01-20', docNumber: 'C9HL25WN4' },
  { firstName: 'PAUL', sex: 'M', birthDate: '2023-02-08', docNumber: 'C4RF73KT9' },
];

await writeFrames(fileURLToPath(new URL('family', import.meta.url)), FAMILY, (member, index) => {
  const holder = { ...SHARED, ...member };
  const lines = buildMrz('TD3', holder);
  const scene = { format: 'TD3', level: 'easy', size: [960, 540], holder, lines };
  const { jpeg } = shootDocument(makeRandom(SEED, index), scene);
  const file = `${member.firstName.toLowerCase()}.jpg`;
  return { jpeg, truth: { file, docNumber: member.docNumber } };
});
