/** The mark, an amber light on a mast, as SVG fragments. `AppMark` and the app icons are built from them. */

export const CANVAS_SIZE = 1024;

const LIGHT = 'cx="512" cy="282"';
const MAST = 'M503 384a9 9 0 0 1 18 0l5 378h-28z';
const MAINSAIL = 'M553 408c104 78 172 190 196 316q2 12-10 12H563q-10 0-10-10z';
const FORESAIL = 'M471 448v278q0 10-10 10H309q-13 0-7-12c62-84 124-176 169-276z';
const HULL = 'M288 762h448q14 0 7 12c-22 38-58 62-104 62H385c-46 0-82-24-104-62q-7-12 7-12z';

const NIGHT_GRADIENT = `
  <defs>
    <linearGradient id="night" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="#2A2C63"/>
      <stop offset="1" stop-color="#0E0F1E"/>
    </linearGradient>
  </defs>`;

export const COLOR_MARK = `
  <defs>
    <radialGradient id="glow">
      <stop offset="0" stop-color="#FFB224" stop-opacity="0.85"/>
      <stop offset="0.35" stop-color="#FF9F1C" stop-opacity="0.38"/>
      <stop offset="0.65" stop-color="#FF8A3C" stop-opacity="0.11"/>
      <stop offset="1" stop-color="#FF8A3C" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="lamp">
      <stop offset="0" stop-color="#FFF3D1"/>
      <stop offset="0.6" stop-color="#FFCB5C"/>
      <stop offset="1" stop-color="#FFB224"/>
    </radialGradient>
    <linearGradient id="sail" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="#FFDFA0"/>
      <stop offset="1" stop-color="#F1F1F8"/>
    </linearGradient>
  </defs>
  <circle ${LIGHT} r="270" fill="url(#glow)"/>
  <circle ${LIGHT} r="82" fill="url(#lamp)"/>
  <path d="${MAINSAIL}" fill="url(#sail)"/>
  <path d="${FORESAIL}" fill="#B0A5FF"/>
  <path d="${MAST}" fill="#F1F1F8"/>
  <path d="${HULL}" fill="#F1F1F8"/>`;

/** One colour on transparency, for the icons that the system tints. */
export const MONOCHROME_MARK = `
  <g fill="#FFFFFF" transform="translate(0 36)">
    <circle ${LIGHT} r="72"/>
    <path d="${MAINSAIL}"/><path d="${FORESAIL}"/><path d="${MAST}"/><path d="${HULL}"/>
    <path d="M392 282h-48M632 282h48M427 197l-34-34M597 197l34-34M512 162v-48"
      stroke="#FFFFFF" stroke-width="26" stroke-linecap="round"/>
  </g>`;

export function createBackground(cornerRadius: number): string {
  return `${NIGHT_GRADIENT}<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#night)"/>`;
}

export function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
}
