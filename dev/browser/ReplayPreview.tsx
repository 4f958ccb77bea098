import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Mesh } from '../../src/core/geometry/mesh';
import { createViewCamera, type PinholeCamera } from '../../src/core/geometry/projection';
import type { ReplayArDevice } from '../replay/ReplayArDevice';
import { drawRotatedImage } from './browserAdapters';

const NEAR_PLANE_M = 0.1;

/** The browser's counterpart of the native preview: the replayed image with the meshes over it. */
export function ReplayPreview({
  device,
  ...viewProps
}: ViewProps & { device: ReplayArDevice }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    let isDrawing = false;
    return device.addListener('onFrame', () => {
      if (isDrawing || !canvasRef.current) return;
      isDrawing = true;
      void drawFrame(canvasRef.current, device).finally(() => (isDrawing = false));
    });
  }, [device]);
  return (
    <View {...viewProps}>
      <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />
    </View>
  );
}

/** Skips a frame without an image, so that the meshes stay aligned with the previous image. */
async function drawFrame(canvas: HTMLCanvasElement, device: ReplayArDevice): Promise<void> {
  const frame = device.sourceFrame;
  const jpegBytes = frame && (await device.source.readImage(frame.timestampUs));
  const context = canvas.getContext('2d');
  if (!frame || !jpegBytes || !context) return;
  if (canvas.width !== canvas.clientWidth) canvas.width = canvas.clientWidth;
  if (canvas.height !== canvas.clientHeight) canvas.height = canvas.clientHeight;
  const { imageRotationDeg } = device.source.camera;
  await drawRotatedImage(context, jpegBytes, imageRotationDeg);
  if (!frame.worldFromCamera) return;
  const camera = createViewCamera(
    frame.worldFromCamera,
    frame.intrinsics,
    imageRotationDeg,
    canvas,
  );
  device.meshes.forEach((mesh) => drawMesh(context, camera, mesh));
}

function drawMesh(context: CanvasRenderingContext2D, camera: PinholeCamera, mesh: Mesh): void {
  const { positions, color } = mesh;
  context.fillStyle = `rgb(${color.map((component) => component * 255).join(' ')})`;
  for (let offset = 0; offset < positions.length; offset += 9) {
    const vertices = [offset, offset + 3, offset + 6]
      .map((index) => ({ x: positions[index], y: positions[index + 1], z: positions[index + 2] }))
      .map((pointInWorld) => camera.projectPoint(pointInWorld))
      .filter((vertex) => vertex !== null)
      .filter((vertex) => vertex.depthM >= NEAR_PLANE_M);
    if (vertices.length < 3) continue;
    context.beginPath();
    vertices.forEach((vertex) => context.lineTo(vertex.x, vertex.y));
    context.fill();
  }
}
