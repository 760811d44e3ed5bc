/** Checks a wheel's marks as convex polygons, by the separating axis theorem. The layout itself works with wedges. */

function polygonOf({ x, y, hull, size, turnDeg }) {
  const cos = (size / 100) * Math.cos((turnDeg * Math.PI) / 180);
  const sin = (size / 100) * Math.sin((turnDeg * Math.PI) / 180);
  const corners = hull.map((point) => [x + point.x * cos - point.y * sin, y + point.x * sin + point.y * cos]);
  return {
    corners,
    axes: corners.map((corner, i) => [corner[1] - corners.at(i - 1)[1], corners.at(i - 1)[0] - corner[0]]),
  };
}

function overlaps(first, second) {
  const reach = (first.width + first.height + second.width + second.height) / 2;
  if (Math.abs(first.x - second.x) > reach || Math.abs(first.y - second.y) > reach) return false;
  const polygons = [first, second].map(polygonOf);
  return polygons
    .flatMap(({ axes }) => axes)
    .every(([dx, dy]) => {
      const [a, b] = polygons.map(({ corners }) => corners.map(([x, y]) => x * dx + y * dy));
      return Math.min(...a) < Math.max(...b) - 1e-6 && Math.min(...b) < Math.max(...a) - 1e-6;
    });
}

export function marksOf({ rings, signMarks, houseDrawing }) {
  return [
    ...rings.flat().flatMap(({ marks }) => marks),
    ...signMarks,
    ...(houseDrawing?.rimMarks ?? []),
    ...(houseDrawing?.numberMarks ?? []),
  ];
}

/** Every mark that overlaps another, or reaches outside the drawing. */
export function faultsOf(layout) {
  const marks = marksOf(layout);
  const faults = [];
  marks.forEach((mark, index) => {
    if (
      !polygonOf(mark)
        .corners.flat()
        .every((value) => Math.abs(value) <= layout.metrics.side / 2)
    )
      faults.push(`${mark.content} is clipped`);
    for (let other = 0; other < index; other++) {
      if (overlaps(mark, marks[other])) faults.push(`${mark.content} overlaps ${marks[other].content}`);
    }
  });
  return faults;
}
