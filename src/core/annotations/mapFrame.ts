import { composePoses } from '../geometry/pose';
import { computeMapFromLocal } from '../localization/geodeticFrames';
import type { GeodeticPosition } from '../localization/LocalizationService';
import { convertFromPose, convertToPose } from '../localization/poseSchemas';
import { TimeSlice } from '../TimeSlice';
import type { StoredAnnotation } from './Annotation';

/**
 * The origin of a georeferenced map is this phone's first fix, so an annotation from elsewhere must
 * state its own. `mapOrigin` is null before that fix, and for other maps.
 */
export function hasMapPosition(
  { source, geoOrigin }: StoredAnnotation,
  mapOrigin: GeodeticPosition | null,
): boolean {
  if (source === 'device') return true;
  return geoOrigin ? mapOrigin !== null : mapOrigin === null;
}

/** Omits the annotations that have no position in the map. */
export async function convertToMapFrame(
  annotations: StoredAnnotation[],
  mapOrigin: GeodeticPosition | null,
): Promise<StoredAnnotation[]> {
  const positionedAnnotations = annotations.filter((item) => hasMapPosition(item, mapOrigin));
  if (!mapOrigin) return positionedAnnotations;
  const timeSlice = new TimeSlice();
  const annotationsInMap: StoredAnnotation[] = [];
  for (const { geoOrigin, ...annotation } of positionedAnnotations) {
    const mapFromAnnotation = composePoses(
      computeMapFromLocal(mapOrigin, geoOrigin ?? mapOrigin),
      convertToPose(annotation.position, annotation.rotation),
    );
    annotationsInMap.push({ ...annotation, ...convertFromPose(mapFromAnnotation) });
    await timeSlice.yieldIfExpired();
  }
  return annotationsInMap;
}
