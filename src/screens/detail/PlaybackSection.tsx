import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Playback } from '../../core/playback/Playback';
import { Player } from '../../core/playback/Player';
import { Banner } from '../../ui/Banner';
import type { PlaybackResult } from '../../ui/items/usePlayback';
import { PlanLegend } from '../../ui/plan/PlanLegend';
import { Spinner } from '../../ui/Spinner';
import { EventList } from './EventList';
import { PlayerControls } from './PlayerControls';
import { PlayerView, usePlayerHeight } from './PlayerView';

export function PlaybackSection({ playback, error }: PlaybackResult): ReactNode {
  const playerHeight = usePlayerHeight();
  if (error) {
    return <Banner tone="danger" title="This item can’t be played" message={error.message} />;
  }
  if (!playback) {
    return <Spinner label="Opening playback" style={{ height: playerHeight }} />;
  }
  if (playback.imageFrames.length === 0) {
    return <Banner tone="warning" title="This item has no images" />;
  }
  return <PlayerPanel playback={playback} />;
}

function PlayerPanel({ playback }: { playback: Playback }): ReactNode {
  const [player] = useState(() => new Player(playback));
  useEffect(() => {
    player.seekToImage(0);
    return () => player.pause();
  }, [player]);
  const { plan, notableEvents } = playback.timeline;
  return (
    <>
      <View>
        <PlayerView player={player} />
        <PlayerControls player={player} />
      </View>
      {plan.markers.length > 1 && <PlanLegend plan={plan} />}
      {notableEvents.length > 0 && (
        <EventList
          events={notableEvents}
          onSelect={(event) => player.seekToImage(playback.findImageIndex(event.timestampUs))}
        />
      )}
    </>
  );
}
