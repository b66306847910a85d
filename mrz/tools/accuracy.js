// Reads every picture listed in each folder's truth.json and counts the outcomes.
//   node mrz/tools/accuracy.js DIR...
import { readFrame } from '../index.js';
import { loadFrame } from './picture.js';
import { gradeResult, loadTruths, TODAY } from './score.js';

for (const folder of process.argv.slice(2)) {
  const truths = loadTruths(folder);
  const filesByGrade = { exact: [], exactButMarked: [] };
  for (const truth of truths) {
    const grade = gradeResult(readFrame(await loadFrame(truth.path), { today: TODAY }), truth);
    (filesByGrade[grade] ??= []).push(truth.file);
  }
  const exact = filesByGrade.exact.length + filesByGrade.exactButMarked.length;
  console.log(`${folder}: ${exact} of ${truths.filter((truth) => truth.checksValid).length} exact`);
  for (const [grade, files] of Object.entries(filesByGrade)) {
    const named = ['exact', 'rejected'].includes(grade) ? '' : files.join(' ');
    console.log(`  ${grade.padEnd(18)} ${String(files.length).padStart(3)}  ${named}`);
  }
}
