const fs = require('node:fs');
const path = require('node:path');

const GLYPHS = 'vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
const SOURCE = path.join(__dirname, '..', 'src');
const OUTPUT = path.join(__dirname, '..', '.expo', 'usedIcons.json');

/** Writes the part of the icon font's name map that the app's code quotes, and gives its path. */
function writeUsedIcons() {
  const files = fs.readdirSync(SOURCE, { recursive: true }).filter((file) => /\.jsx?$/.test(file));
  const code = files.map((file) => fs.readFileSync(path.join(SOURCE, file), 'utf8')).join('\n');
  const quoted = new Set(code.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const all = Object.entries(require(`@expo/vector-icons/build/${GLYPHS}`));
  fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
  // Builds that run side by side must never read a half-written file.
  const draft = `${OUTPUT}.${process.pid}`;
  fs.writeFileSync(
    draft,
    JSON.stringify(Object.fromEntries(all.filter(([name]) => quoted.has(name)))),
  );
  fs.renameSync(draft, OUTPUT);
  return OUTPUT;
}

module.exports = { GLYPHS, writeUsedIcons };
