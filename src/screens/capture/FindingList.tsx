import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Finding } from '../../core/capture/Finding';
import { formatCount } from '../../core/text/format';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { formatFloor } from './captureFigures';
import { describeFinding } from './describeFinding';

/** Each finding with its remedy, and the number that marks it on the plan. */
export function FindingList({
  title,
  findings,
}: {
  title: string;
  findings: Finding[];
}): ReactNode {
  const colors = useColors();
  if (findings.length === 0) return null;
  const hasOtherFloors = findings.some((finding) =>
    finding.locations.some((location) => location.floorIndex !== 0),
  );
  return (
    <RowSection title={title}>
      {findings.map((finding, index) => {
        const description = describeFinding(finding);
        // The plan's callout is enough for a single location on the only floor.
        const needsLocationText =
          finding.locationCount > 1 || (finding.locationCount === 1 && hasOtherFloors);
        const callout = (
          <View style={[styles.callout, { backgroundColor: colors.text }]}>
            <Text variant="code" color="background">
              {index + 1}
            </Text>
          </View>
        );
        return (
          <ListRow
            key={finding.type}
            title={description.title}
            subtitle={description.remedy}
            leading={callout}
          >
            {needsLocationText && (
              <Text variant="label" color="secondary">
                {describeLocations(finding, hasOtherFloors)}
              </Text>
            )}
          </ListRow>
        );
      })}
    </RowSection>
  );
}

function describeLocations({ locations, locationCount }: Finding, showsFloors: boolean): string {
  const totalText = formatCount(locationCount, 'spot');
  const countText =
    locations.length < locationCount ? `${locations.length} of ${totalText}` : totalText;
  const floorNames = new Set(locations.map((location) => formatFloor(location.floorIndex)));
  return [`${countText} marked`, ...(showsFloors ? floorNames : [])].join(' · ');
}

const styles = StyleSheet.create({
  callout: {
    minWidth: 22,
    minHeight: 22,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
