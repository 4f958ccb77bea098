import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Annotation } from '../annotations/Annotation';
import type { Size } from '../geometry/intrinsics';
import { composePoses, invertPose, type Pose } from '../geometry/pose';
import { createViewCamera } from '../geometry/projection';
import type { ArFrame } from '../tracking/ArDevice';
import type { ArSession } from '../tracking/ArSession';
import { projectLabels, type PositionedLabel } from './annotationLabels';
import { LabelSelector } from './LabelSelector';
import { createAxisMesh, MarkerMeshBuilder, ORIGIN_AXES } from './overlayMeshes';

const MARKER_MESH_ID = 'annotation-markers';

/** On a map with more annotations, only those that have a label get a marker. */
const MAX_MARKER_COUNT = 100;

/** What is drawn for one fix and one list of annotations. */
interface Scene {
  mapFromWorld: Pose;
  markerBuilder: MarkerMeshBuilder;
  /** Null until the markers have been drawn. */
  markedAnnotations: readonly Annotation[] | null;
}

/** Draws the map's origin axes and annotation markers, and positions the labels. */
export class MapOverlay {
  readonly labelStore = createStore<PositionedLabel[]>(() => []);

  /** The size of the label layer. Null until it has been laid out. */
  private viewSize: Size | null = null;
  private scene: Scene | null = null;
  private labelSelector = new LabelSelector([]);

  constructor(private readonly arSession: ArSession) {}

  setViewSize(viewSize: Size): void {
    this.viewSize = viewSize;
  }

  /** Call for every frame. Meshes are sent again only when their content changes. */
  show(mapFromWorld: Pose, annotations: readonly Annotation[], frame: ArFrame): void {
    const { viewSize } = this;
    const { state } = this.arSession;
    const scene = this.updateScene(mapFromWorld, annotations);
    let labeledAnnotations: Annotation[] = [];
    if (viewSize && frame.worldFromCamera && state.status === 'running') {
      const camera = createViewCamera(
        composePoses(mapFromWorld, frame.worldFromCamera),
        frame.intrinsics,
        state.format.imageRotationDeg,
        viewSize,
      );
      labeledAnnotations = this.labelSelector.updateSelection(camera, frame.timestampUs);
      this.publishLabels(projectLabels(labeledAnnotations, camera));
    }
    const isSmallMap = annotations.length <= MAX_MARKER_COUNT;
    this.drawMarkers(scene, isSmallMap ? annotations : labeledAnnotations);
  }

  hide(): void {
    if (!this.scene) return;
    this.scene = null;
    this.labelSelector.clearSelection();
    for (const axis of ORIGIN_AXES) this.arSession.removeMesh(axis.meshId);
    this.arSession.removeMesh(MARKER_MESH_ID);
    this.publishLabels([]);
  }

  private updateScene(mapFromWorld: Pose, annotations: readonly Annotation[]): Scene {
    const previous = this.scene;
    const hasSameAnnotations = this.labelSelector.annotations === annotations;
    if (hasSameAnnotations && previous?.mapFromWorld === mapFromWorld) return previous;
    const worldFromMap = invertPose(mapFromWorld);
    for (const axis of ORIGIN_AXES) {
      this.arSession.setMesh(axis.meshId, createAxisMesh(axis, worldFromMap));
    }
    // A new fix keeps the selection, so that the labels do not disappear until the next search.
    if (!hasSameAnnotations) this.labelSelector = new LabelSelector(annotations);
    const markerBuilder = new MarkerMeshBuilder(worldFromMap);
    this.scene = { mapFromWorld, markerBuilder, markedAnnotations: null };
    return this.scene;
  }

  private drawMarkers(scene: Scene, annotations: readonly Annotation[]): void {
    const isUnchanged = shallow(annotations, scene.markedAnnotations);
    scene.markedAnnotations = annotations;
    if (isUnchanged) return;
    if (annotations.length === 0) {
      this.arSession.removeMesh(MARKER_MESH_ID);
    } else {
      this.arSession.setMesh(MARKER_MESH_ID, scene.markerBuilder.createMesh(annotations));
    }
  }

  private publishLabels(labels: PositionedLabel[]): void {
    const isStillEmpty = labels.length === 0 && this.labelStore.getState().length === 0;
    if (!isStillEmpty) this.labelStore.setState(labels, true);
  }
}
