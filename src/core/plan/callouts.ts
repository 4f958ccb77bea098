import type { Size } from '../geometry/intrinsics';
import { roundPixels, type Pixel } from './viewport';

const MAX_CALLOUT_COUNT = 40;
const MAX_TEXT_LENGTH = 14;
const HEIGHT_PX = 18;
const CHARACTER_WIDTH_PX = 7;
const TEXT_PADDING_PX = 11;
const LEADER_LENGTH_PX = 9;
const MIN_GAP_PX = 2;
const MARKER_SIZE: Size = { width: 10, height: 10 };

/** The directions from an anchor to its callout, in order of preference. */
const DIRECTIONS: Pixel[] = [
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 0, y: -2.2 },
  { x: 2.2, y: 0 },
  { x: -2.2, y: 0 },
  { x: 0, y: 2.2 },
];

interface CalloutRequest {
  text: string;
  anchor: Pixel;
}

interface Box extends Size {
  center: Pixel;
}

type Callout = CalloutRequest & Box;

/**
 * Puts each text in a box beside its anchor, inside `size` and, if possible, clear of the other
 * boxes and of the markers at their anchors.
 */
export function layOutCallouts(allRequests: CalloutRequest[], size: Size): Callout[] {
  const requests = allRequests.slice(0, MAX_CALLOUT_COUNT);
  const markerBoxes = requests.map(({ anchor }) => ({ center: anchor, ...MARKER_SIZE }));
  const callouts: Callout[] = [];
  for (const { text, anchor } of requests) {
    const request = { text: truncateText(text), anchor };
    const candidates = DIRECTIONS.map((direction) => createCallout(request, direction)).filter(
      (candidate) => isInside(candidate, size),
    );
    const obstacles = [...callouts, ...markerBoxes];
    const callout =
      candidates.find((candidate) => !obstacles.some((box) => isOverlapping(candidate, box))) ??
      candidates.find((candidate) => !callouts.some((box) => isOverlapping(candidate, box))) ??
      candidates.at(0);
    if (callout) callouts.push(callout);
  }
  return callouts;
}

export function drawLeader({ anchor, center }: Callout): string {
  return `M${anchor.x} ${anchor.y}L${center.x} ${center.y}`;
}

export function drawCalloutBox({ center, width, height }: Callout): string {
  return `M${center.x} ${center.y}m${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
}

function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_TEXT_LENGTH) return text;
  return `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`;
}

function createCallout({ text, anchor }: CalloutRequest, direction: Pixel): Callout {
  const width = text.length * CHARACTER_WIDTH_PX + TEXT_PADDING_PX;
  const center = {
    x: roundPixels(anchor.x + direction.x * (LEADER_LENGTH_PX + width / 2)),
    y: roundPixels(anchor.y + direction.y * (LEADER_LENGTH_PX + HEIGHT_PX / 2)),
  };
  return { text, anchor, center, width, height: HEIGHT_PX };
}

function isInside({ center, width, height }: Callout, size: Size): boolean {
  return (
    Math.abs(center.x - size.width / 2) <= (size.width - width) / 2 &&
    Math.abs(center.y - size.height / 2) <= (size.height - height) / 2
  );
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.center.x - second.center.x) < (first.width + second.width) / 2 + MIN_GAP_PX &&
    Math.abs(first.center.y - second.center.y) < HEIGHT_PX + MIN_GAP_PX
  );
}
