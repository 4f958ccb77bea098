import type { Finding } from '../../core/capture/Finding';
import { formatDuration } from '../../core/text/format';

export function describeFinding(finding: Finding): { title: string; remedy: string } {
  switch (finding.type) {
    case 'tracking_loss':
      return {
        title: 'Tracking was lost',
        remedy: 'Walk through each marked spot again, slowly, with furniture or signs in view.',
      };
    case 'pose_discontinuity':
      return {
        title: 'The position jumped',
        remedy: 'Walk through each marked spot again, so that images link both sides of the jump.',
      };
    case 'blurred_stretch':
      return {
        title: 'Blurred stretch',
        remedy: 'Walk each marked stretch again in the same direction, and turn more slowly.',
      };
    case 'rotation_without_translation':
      return {
        title: 'Turned without moving',
        remedy:
          'Images from one spot give no depth. Step away, then walk past each marked spot while you look around.',
      };
    case 'too_few_keyframes':
      return {
        title: 'Too few keyframes',
        remedy:
          finding.locationCount > 0
            ? 'Tracking was too weak to store images. Walk on from each marked spot again, slowly or with more light.'
            : 'A map needs more images. Keep walking slowly while tracking is normal.',
      };
    case 'one_direction_only':
      return {
        title: `${finding.lengthM} m walked in one direction only`,
        remedy: 'Walk the hatched stretches again, facing the other way.',
      };
    case 'route_not_closed':
      return {
        title: 'Route not closed',
        remedy: `It ends ${finding.distanceM} m from the start point. Finish the walk there, so that drift can be corrected.`,
      };
    case 'missing_imu_data':
      return {
        title: `Motion sensor data missing for ${formatDuration(finding.durationS)}`,
        remedy: 'If your mapping tool needs IMU data, restart the app and capture again.',
      };
  }
}
