import { memo, useId, type ReactNode } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

import { PLAN_STYLES, type PlanShape } from '../../core/plan/planStyles';
import { useColors } from '../theme';

const HATCH_TILE_SIZE = 6;
/** The diagonal of a tile, and the ends of its neighbors' diagonals at the other two corners. */
const HATCH_PATH_DATA = 'M0 6L6 0M-1 1L1-1M5 7L7 5';

/** One shape of a plan, in the style of its role. It belongs inside an `Svg`. */
export const PlanShapePath = memo(function PlanShapePath({ role, pathData }: PlanShape): ReactNode {
  const colors = useColors();
  const patternId = useId();
  const { fill, fillOpacity, isHatched, stroke, strokeWidth } = PLAN_STYLES[role];
  const fillColor = fill ? colors[fill] : 'none';
  return (
    <>
      {isHatched && (
        <Defs>
          <Pattern
            id={patternId}
            width={HATCH_TILE_SIZE}
            height={HATCH_TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={HATCH_PATH_DATA} stroke={fillColor} strokeOpacity={0.85} strokeWidth={1.25} />
          </Pattern>
        </Defs>
      )}
      <Path
        d={pathData}
        fill={isHatched ? `url(#${patternId})` : fillColor}
        fillOpacity={fillOpacity}
        stroke={stroke ? colors[stroke] : 'none'}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
});
