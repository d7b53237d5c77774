// Redraws the app's icons from the two SVG files in assets/: `node app/scripts/drawIcons.js`.
const { Buffer } = require('node:buffer');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const APP = path.dirname(require.resolve('../package.json'));
const source = (name) => readFileSync(path.join(APP, 'assets', name), 'utf8');

// The drawings keep Android's wide margin. Everywhere else shows only their middle.
const onAmber = (radius) =>
  source('mark.svg').replace(
    /viewBox="[^"]*">/,
    `viewBox="16 16 76 76"><rect x="16" y="16" width="76" height="76" rx="${radius}" fill="#FBBF24"/>`,
  );

const PICTURES = {
  'icon.png': onAmber(0),
  'splash.png': onAmber(38),
  'adaptive-icon.png': source('mark.svg'),
  'monochrome-icon.png': source('silhouette.svg'),
};

writeFileSync(path.join(APP, 'web/icon.svg'), onAmber(18));
for (const [name, svg] of Object.entries(PICTURES)) {
  sharp(Buffer.from(svg), { density: 1024 })
    .resize(1024)
    .png({ compressionLevel: 9 })
    .toFile(path.join(APP, 'assets', name));
}
