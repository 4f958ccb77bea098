export interface Size {
  width: number;
  height: number;
}

/** A pinhole camera, in pixels from the top left corner of a `width` × `height` image. */
export interface Intrinsics extends Size {
  fx: number;
  fy: number;
  cx: number;
  cy: number;
}

/** The largest size within `bounds` that has the aspect ratio of `size`. */
export function scaleSizeToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** The intrinsics of the same image after it is resized to `size`. */
export function resizeIntrinsics(intrinsics: Intrinsics, size: Size): Intrinsics {
  const scaleX = size.width / intrinsics.width;
  const scaleY = size.height / intrinsics.height;
  return {
    width: size.width,
    height: size.height,
    fx: intrinsics.fx * scaleX,
    fy: intrinsics.fy * scaleY,
    cx: intrinsics.cx * scaleX,
    cy: intrinsics.cy * scaleY,
  };
}

/** The intrinsics of the same image after it is scaled to cover `size` and cropped evenly. */
export function cropIntrinsicsToCover(intrinsics: Intrinsics, size: Size): Intrinsics {
  const scale = Math.max(size.width / intrinsics.width, size.height / intrinsics.height);
  return {
    width: size.width,
    height: size.height,
    fx: intrinsics.fx * scale,
    fy: intrinsics.fy * scale,
    cx: size.width / 2 + (intrinsics.cx - intrinsics.width / 2) * scale,
    cy: size.height / 2 + (intrinsics.cy - intrinsics.height / 2) * scale,
  };
}
