// Writes app/generated/: Roboto cut to our alphabets, and the icon font cut to the icons that the
// source names. Metro and Jest both call it as they start.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const APP = path.dirname(require.resolve('../package.json'));
const OUT = path.join(APP, 'generated');
const STAMP = path.join(OUT, 'stamp');
const SCRIPT = require.resolve('./generateFonts');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCES = ['components', 'config', 'navigation', 'queries', 'screens', 'services', 'stores'];
const WEIGHTS = { Regular: 400, Bold: 700, Black: 900 };

const between = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

const LETTERS = [
  between(0x20, 0x7e),
  between(0xa0, 0xff),
  'ƏəĞğİıŞş',
  between(0x410, 0x44f),
  'Ёё',
  '₼€№−–—‘’“”„•…‹›≈≤≥\u2009\u202f',
].join('');

/** Every quoted word of the source that is also an icon's name, with its code point. */
function findGlyphs() {
  const all = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
  const words = SOURCES.map((folder) => path.join(APP, folder))
    .filter((folder) => fs.existsSync(folder))
    .flatMap((folder) =>
      fs.readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => fs.readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
  const names = words.filter((word) => Object.hasOwn(all, word)).sort();
  return Object.fromEntries(names.map((name) => [name, all[name]]));
}

const stampOf = (glyphs) =>
  createHash('sha1').update(fs.readFileSync(SCRIPT)).update(JSON.stringify(glyphs)).digest('hex');

async function writeSubsets(name, source, text) {
  const subsetFont = require('subset-font');
  const font = fs.readFileSync(require.resolve(source));
  for (const [extension, targetFormat] of Object.entries({ ttf: 'sfnt', woff2: 'woff2' })) {
    const subset = await subsetFont(font, text, {
      targetFormat,
      noLayoutClosure: true,
      noHinting: true,
    });
    fs.writeFileSync(path.join(OUT, `${name}.${extension}`), subset);
  }
}

async function writeAll() {
  const glyphs = findGlyphs();
  fs.mkdirSync(OUT, { recursive: true });
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const source = `@expo-google-fonts/roboto/${weight}${name}/Roboto_${weight}${name}.ttf`;
    await writeSubsets(`Roboto-${name}`, source, LETTERS);
  }
  const iconText = String.fromCodePoint(...Object.values(glyphs));
  await writeSubsets('icons', `${ICONS}/Fonts/MaterialCommunityIcons.ttf`, iconText);
  fs.writeFileSync(path.join(OUT, 'glyphs.json'), JSON.stringify(glyphs));
  fs.writeFileSync(STAMP, stampOf(glyphs));
}

/** Metro's configuration cannot wait for a promise, so the cutting runs in a child process. */
module.exports = function generateFonts() {
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === stampOf(findGlyphs())) return;
  execFileSync(process.execPath, [SCRIPT], { stdio: 'inherit' });
};

if (require.main === module) writeAll();
