export function createAnnotations(points: number[][]) {
  return points.map(([x, y, z], index) => ({
    id: `${index}`,
    label: `Label ${index}`,
    position: { x, y, z },
  }));
}
