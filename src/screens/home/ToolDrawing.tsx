import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

/** SVG path data on a 72 × 72 canvas. */
export interface Drawing {
  solidPath: string;
  dashedPath: string;
}

export const VERIFY_DRAWING: Drawing = {
  solidPath:
    'M6 18V6h12M54 6h12v12M66 54v12H54M18 66H6V54M36 49c-7-8-10-13-10-19a10 10 0 0 1 20 0c0 6-3 11-10 19ZM33 30a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  dashedPath: 'M27 44 14 50l22 9 22-9-13-6',
};

export const RECORD_DRAWING: Drawing = {
  solidPath: 'M6 18h44v28H6ZM23 32a5 5 0 1 0 10 0a5 5 0 1 0-10 0M6 60h13l4-7 6 14 5-11 3 4h29',
  dashedPath: 'M14 18v-6h44v28h-8M22 12V6h44v28h-8',
};

export const CAPTURE_DRAWING: Drawing = {
  solidPath: 'M30 66H6V6h60v60H44M18 48l10-16 8 12ZM27 18l19 5-9 11ZM55 38 49 56l-10-10Z',
  dashedPath: 'M37 66c0-10-16-8-19-18-4-14-3-28 9-30 16-3 27 4 28 20',
};

export function ToolDrawing({ drawing, color }: { drawing: Drawing; color: string }): ReactNode {
  return (
    <Svg width={72} height={72} fill="none" stroke={color} strokeWidth={1.5}>
      <Path d={drawing.solidPath} />
      <Path d={drawing.dashedPath} strokeWidth={1} strokeDasharray="3 3" />
    </Svg>
  );
}
