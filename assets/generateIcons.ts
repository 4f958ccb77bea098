import path from 'node:path';

import sharp from 'sharp';

const SIZE_PX = 1024;
const GRID_SPACING_PX = 128;
const SHEET_COLOR = '#0F3AA6';
const LINE_COLOR = '#FFFFFF';
const ACCENT_COLOR = '#A5DAFF';

/** Android crops an adaptive icon to a circle of 61 % of its size. */
const ADAPTIVE_ICON_SCALE = 0.62;

function drawGrid(): string {
  let lines = '';
  for (let offsetPx = GRID_SPACING_PX; offsetPx < SIZE_PX; offsetPx += GRID_SPACING_PX) {
    lines += `M${offsetPx} 0V${SIZE_PX}M0 ${offsetPx}H${SIZE_PX}`;
  }
  return `<rect width="100%" height="100%" fill="${SHEET_COLOR}"/>
    <path d="${lines}" stroke="${LINE_COLOR}" stroke-opacity="0.13" stroke-width="4"/>`;
}

/** A camera frustum with a survey mark on its image plane. */
function drawMark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)"
      fill="none" stroke="${LINE_COLOR}" stroke-width="32" stroke-linejoin="bevel">
    <path d="M400 240L232 760L808 576M232 760L400 576"/>
    <path d="M400 240H808V576H400Z" stroke-linejoin="miter"/>
    <path d="M604 320V496M516 408H692" stroke="${ACCENT_COLOR}"/>
    <rect x="184" y="712" width="96" height="96" fill="${LINE_COLOR}" stroke="none"/>
  </g>`;
}

function renderImage(content: string): ReturnType<typeof sharp> {
  const size = `width="${SIZE_PX}" height="${SIZE_PX}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': renderImage(drawGrid() + drawMark(1)).removeAlpha(),
    'adaptive-icon-background.png': renderImage(drawGrid()),
    'adaptive-icon-foreground.png': renderImage(drawMark(ADAPTIVE_ICON_SCALE)),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(__dirname, fileName));
  }
}

void generateIcons();
