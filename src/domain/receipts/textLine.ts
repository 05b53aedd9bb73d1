/** Recognised text and its bounding box: 0–1 of the image, origin at top left. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}
