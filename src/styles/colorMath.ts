function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Adds an opacity from 0 to 1 to a #RRGGBB colour. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/** Mixes a #RRGGBB colour with white. A whiteRatio of 1 gives white. */
export function lightenColor(color: string, whiteRatio: number): string {
  return color.replace(/[0-9a-f]{2}/gi, digits => {
    const value = parseInt(digits, 16);
    return formatChannel(value + (255 - value) * whiteRatio);
  });
}
