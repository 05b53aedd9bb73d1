/** A left-to-right gradient that fills its parent. */
export interface GradientProps {
  startColor: string;
  endColor: string;
}
