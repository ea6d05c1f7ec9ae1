/** Adds an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return hexColor + toHexByte(opacity * 255);
}

/** Maps a `#RRGGBB` colour to a red of about the same brightness, as the sky's shaders do. */
export function convertToRed(hexColor: string): string {
  const readChannel = (offset: number) => parseInt(hexColor.slice(offset, offset + 2), 16);
  const luma = 0.3 * readChannel(1) + 0.55 * readChannel(3) + 0.15 * readChannel(5);
  return `#${toHexByte(Math.min(255, 1.15 * luma))}0000`;
}

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}
