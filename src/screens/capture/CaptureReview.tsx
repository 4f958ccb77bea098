import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureStats } from '../../core/capture/CaptureStats';
import type { Item } from '../../core/library/Item';
import { formatDuration } from '../../core/text/format';
import { QueryView } from '../../ui/data/QueryView';
import { FigureGrid, type Figure } from '../../ui/FigureGrid';
import { useItemStats } from '../../ui/items/itemQueries';
import type { PlaybackResult } from '../../ui/items/usePlayback';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatArea, QUALITY_FIGURES } from './captureFigures';
import { FindingList } from './FindingList';
import { FindingsBanner } from './FindingsBanner';
import { FloorPlan } from './FloorPlan';

const PLAN_HEIGHT = 280;

const QUALITY_EXPLANATIONS = {
  fair: 'Quality is fair: you averaged 1 m/s or more, or tracking was normal less than 90% of the time.',
  poor: 'Quality is poor: tracking was normal less than 70% of the time.',
};

interface Props extends PlaybackResult {
  item: Item;
}

/** The figures, the plan and the findings of a saved capture. */
export function CaptureReview({ item, playback, error }: Props): ReactNode {
  const query = useItemStats(item.id);
  return (
    <QueryView query={query}>
      {({ captureStats: stats }) =>
        stats && (
          <View style={styles.container}>
            <FindingsBanner findingCount={stats.findings.length} />
            <FigureGrid figures={listFigures(item, stats)} columnCount={3} />
            {stats.quality !== 'good' && (
              <Text variant="caption" color="secondary">
                {QUALITY_EXPLANATIONS[stats.quality]}
              </Text>
            )}
            <QueryView query={{ data: playback?.coverage, error }}>
              {(coverage) =>
                coverage && (
                  <FloorPlan
                    coverage={coverage}
                    findings={stats.findings}
                    defaultFloorIndex={0}
                    height={PLAN_HEIGHT}
                  />
                )
              }
            </QueryView>
            <FindingList title="Findings" findings={stats.findings} />
          </View>
        )
      }
    </QueryView>
  );
}

function listFigures(item: Item, stats: CaptureStats): Figure[] {
  return [
    QUALITY_FIGURES[stats.quality],
    { label: 'Duration', value: formatDuration(item.durationS) },
    { label: 'Keyframes', value: `${stats.keyframeCount}` },
    { label: 'Path length', value: `${stats.pathLengthM.toFixed(1)} m` },
    { label: 'Coverage', value: `${Math.round(stats.coveragePct)}%` },
    { label: 'Covered area', value: formatArea(stats.coveredAreaM2) },
  ];
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg } });
