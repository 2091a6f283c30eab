// Draws the app's icons. Run it after a change: node apps/mobile/build/icons.js
const { Buffer } = require('node:buffer')
const { join } = require('node:path')
const sharp = require('sharp')

const [CREAM, GOLD, AMBER, BROWN] = ['#faf3e6', '#e2a958', '#b06f15', '#825500']

/** A paw, with two arrows that swap cut out of its pad. */
const PAW = `<mask id="paw"><g fill="#fff">
  <ellipse cx="232" cy="446" rx="72" ry="96" transform="rotate(-26 232 446)"/>
  <ellipse cx="404" cy="282" rx="80" ry="110" transform="rotate(-9 404 282)"/>
  <ellipse cx="620" cy="282" rx="80" ry="110" transform="rotate(9 620 282)"/>
  <ellipse cx="792" cy="446" rx="72" ry="96" transform="rotate(26 792 446)"/>
  <path d="M512 436C596 436 640 486 676 542S770 630 770 718C770 800 706 846 636 846C586 846 560 828 512 828S438 846 388 846C318 846 254 800 254 718C254 630 312 598 348 542S428 436 512 436Z"/>
  </g>
  <path d="M430 594H596M552 548L598 594 552 640M594 712H428M472 666L426 712 472 758" fill="none" stroke="#000" stroke-width="38" stroke-linecap="round" stroke-linejoin="round"/>
</mask>`

const paw = (color, scale) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)"><rect width="1024" height="1024" fill="${color}" mask="url(#paw)"/></g>`

const ground = (corner) =>
  `<linearGradient id="warm" x2="0" y2="1"><stop stop-color="${AMBER}"/><stop offset="1" stop-color="${BROWN}"/></linearGradient>
  <rect width="1024" height="1024" rx="${corner}" fill="url(#warm)"/>`

const ICONS = [
  ['assets/icon', 1024, ground(0) + paw(CREAM, 0.96)],
  // Android may cut away all but a circle of 61% of the side.
  ['assets/adaptive-icon', 1024, paw(CREAM, 0.66)],
  ['assets/favicon', 96, ground(230) + paw(CREAM, 1.1)],
  ['assets/notification-icon', 96, paw('#fff', 1.3)],
  ['assets/splash-icon', 512, paw(BROWN, 1.2)],
  ['assets/splash-icon-dark', 512, paw(GOLD, 1.2)],
  ['public/splash', 264, ground(230) + paw(CREAM, 0.96)],
]

for (const [name, side, shapes] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${PAW}${shapes}</svg>`
  void sharp(Buffer.from(svg))
    .resize(side)
    .png({ palette: true })
    .toFile(join(__dirname, `../${name}.png`))
}
