import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

const CELL_SIZE = 16;

/** A faint grid that fills its parent, behind the parent's other children. */
export const DraftingGrid = memo(function DraftingGrid({ color }: { color: string }): ReactNode {
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 ${CELL_SIZE}V0H${CELL_SIZE}`}
              fill="none"
              stroke={color}
              strokeOpacity={0.22}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
