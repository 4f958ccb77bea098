import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Player } from '../../core/playback/Player';
import { formatDuration } from '../../core/text/format';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { PlayerButtons } from './PlayerButtons';

/** `Slider` builds an array of all its steps in every render, and it renders for every image. */
const SLIDER_STEP_COUNT = 1000;

export function PlayerControls({ player }: { player: Player }): ReactNode {
  const colors = useColors();
  const imageIndex = useStore(player.store, (state) => state.imageIndex);
  const { playback, lastImageIndex } = player;
  const { imageFrames } = playback;
  const positionUs = imageFrames[imageIndex].timestampUs;
  const durationUs = imageFrames[lastImageIndex].timestampUs;

  function seekToStep(step: number): void {
    player.seekToImage(playback.findImageIndex((step * durationUs) / SLIDER_STEP_COUNT));
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.rule }]}>
      <Slider
        accessibilityLabel="Position"
        step={1}
        value={durationUs > 0 ? Math.round((positionUs / durationUs) * SLIDER_STEP_COUNT) : 0}
        maximumValue={SLIDER_STEP_COUNT}
        onSlidingStart={() => player.pause()}
        onValueChange={seekToStep}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <View style={styles.row}>
        <Text variant="code" style={styles.time}>
          {formatDuration(positionUs / 1e6)}
        </Text>
        <PlayerButtons player={player} />
        <Text
          variant="code"
          color="secondary"
          aria-label={`Image ${imageIndex + 1} of ${imageFrames.length}`}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.counter}
        >
          {imageIndex + 1}/{imageFrames.length}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    marginTop: -1,
  },
  slider: { height: MIN_TOUCH_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { flex: 1 },
  counter: { flex: 1, textAlign: 'right' },
});
