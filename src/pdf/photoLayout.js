/** Arranges photos in rows without cropping. Every length is a fraction of the page's text width. */
import { groupAdjacent } from '../utils/groupAdjacent';
import { sumNumbers } from '../utils/sumNumbers';

const GAP = 0.012;
/** Two entries with a heading and one row each fit on a page. */
const MAX_ROW_HEIGHT = 0.5;
/** A lower collage, as beside a panorama, would make its two stacked photos too small. */
const MIN_COLLAGE_HEIGHT = 0.35;
/** About two landscape or four portrait photos. */
const TARGET_ROW_ASPECT_RATIO = 3;

function getAspectRatio(photo) {
  return photo.width / photo.height;
}

/** A column is a stack of photos of equal width. Returns the width that gives it `height`. */
function getColumnWidth(column, height) {
  const photoHeight = height - GAP * (column.length - 1);
  return photoHeight / sumNumbers(column.map((photo) => 1 / getAspectRatio(photo)));
}

function getRowWidth(columns, height) {
  const columnWidths = columns.map((column) => getColumnWidth(column, height));
  return sumNumbers(columnWidths) + GAP * (columns.length - 1);
}

/** Solves getRowWidth(columns, height) = 1, which is linear in height. */
function getFullWidthHeight(columns) {
  const intercept = getRowWidth(columns, 0);
  return (1 - intercept) / (getRowWidth(columns, 1) - intercept);
}

function layOutRow(columns) {
  const height = Math.min(getFullWidthHeight(columns), MAX_ROW_HEIGHT);
  const frames = [];
  let left = 0;
  for (const column of columns) {
    const width = getColumnWidth(column, height);
    let top = 0;
    for (const photo of column) {
      const frame = { photo, left, top, width, height: width / getAspectRatio(photo) };
      frames.push(frame);
      top += frame.height + GAP;
    }
    left += width + GAP;
  }
  return { width: getRowWidth(columns, height), height, frames };
}

/** Partitions `photos` into rows of similar width. The centre of a photo determines its row. */
function splitIntoRows(photos) {
  const aspectRatios = photos.map(getAspectRatio);
  const totalAspectRatio = sumNumbers(aspectRatios);
  const rowCount = Math.max(1, Math.round(totalAspectRatio / TARGET_ROW_ASPECT_RATIO));
  const positions = photos.map((photo, index) => {
    const center = sumNumbers(aspectRatios.slice(0, index)) + aspectRatios[index] / 2;
    return { photo, rowIndex: Math.floor((center / totalAspectRatio) * rowCount) };
  });
  const groups = groupAdjacent(positions, ({ rowIndex }) => rowIndex);
  return groups.map(({ items }) => items.map(({ photo }) => photo));
}

function isCollageHeight(height) {
  return height >= MIN_COLLAGE_HEIGHT && height <= MAX_ROW_HEIGHT;
}

/**
 * Returns rows of `{ width, height, frames }`. A frame is `{ photo, left, top, width, height }`.
 * Of three photos, the first is large beside the other two if their shapes allow it.
 */
export function layOutPhotos(photos) {
  const collageColumns = [photos.slice(0, 1), photos.slice(1)];
  if (photos.length === 3 && isCollageHeight(getFullWidthHeight(collageColumns))) {
    return [layOutRow(collageColumns)];
  }
  return splitIntoRows(photos).map((row) => layOutRow(row.map((photo) => [photo])));
}
