/** A row being dragged through a scrolling list. Lengths are in points. */

/** The handle's center, from the top of its row. */
export const HANDLE_OFFSET = 36;

const SCROLL_EDGE_HEIGHT = 48;
const MAX_SCROLL_STEP = 14;

/** The index that the row at `sourceIndex` gets when dropped `distance` away. */
export function getDropIndex(
  rowHeights: number[],
  sourceIndex: number,
  distance: number,
): number {
  let top = 0;
  let handleY = 0;
  const otherCenters: number[] = [];
  rowHeights.forEach((height, index) => {
    if (index === sourceIndex) {
      handleY = top + HANDLE_OFFSET + distance;
    } else {
      otherCenters.push(top + height / 2);
    }
    top += height;
  });
  return otherCenters.filter(center => center < handleY).length;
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
