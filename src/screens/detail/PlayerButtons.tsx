import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Player } from '../../core/playback/Player';
import { IconButton } from '../../ui/IconButton';

/** Memoized, because the other controls render for every image. */
export const PlayerButtons = memo(function PlayerButtons({
  player,
}: {
  player: Player;
}): ReactNode {
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const isFirstImage = useStore(player.store, (state) => state.imageIndex === 0);
  const isLastImage = useStore(player.store, (state) => state.imageIndex === player.lastImageIndex);

  function seekByImages(imageCount: number): void {
    player.seekToImage(player.store.getState().imageIndex + imageCount);
  }

  return (
    <>
      <IconButton
        label="Previous image"
        icon={StepBack}
        isDisabled={isFirstImage}
        onPress={() => seekByImages(-1)}
      />
      <IconButton
        hasBackground
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        color="primary"
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <IconButton
        label="Next image"
        icon={StepForward}
        isDisabled={isLastImage}
        onPress={() => seekByImages(1)}
      />
    </>
  );
});
