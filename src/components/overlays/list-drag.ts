/** A row being dragged through a scrolling list. Lengths are in points. */

/** A collapsed row and its gap, which is also the size of the dragged copy. */
export const ROW_HEIGHT = 86;

const SCROLL_EDGE_HEIGHT = 48;
const MAX_SCROLL_STEP = 14;

/** A row is passed once the dragged copy's leading edge crosses its center. */
export function getDropIndex(
  rowHeights: number[],
  sourceIndex: number,
  distance: number,
): number {
  let top = 0;
  let leadingEdge = 0;
  const otherCenters: number[] = [];
  rowHeights.forEach((height, index) => {
    if (index === sourceIndex) {
      leadingEdge = top + distance + (distance > 0 ? ROW_HEIGHT : 0);
    } else {
      otherCenters.push(top + height / 2);
    }
    top += height;
  });
  return otherCenters.filter(center => center < leadingEdge).length;
}

/** Points to scroll in one frame: more, the nearer the pointer is to an edge. */
export function getScrollStep(pointerY: number, listHeight: number): number {
  const depth =
    Math.min(0, pointerY - SCROLL_EDGE_HEIGHT) +
    Math.max(0, pointerY - (listHeight - SCROLL_EDGE_HEIGHT));
  return (
    MAX_SCROLL_STEP * Math.max(-1, Math.min(1, depth / SCROLL_EDGE_HEIGHT))
  );
}
