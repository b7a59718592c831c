/** A position is five bytes: START, the servo's ID, the high byte, the low byte and END. */
export const POSITION_LENGTH = 5;
const [START, END] = [0x3c, 0x3e];

/** As Blender's add-on writes it to a file, and sends it live. */
export function readBlenderPosition(
  bytes: ArrayLike<number>,
): { id: number; position: number } | null {
  return bytes.length === POSITION_LENGTH && bytes[0] === START && bytes[4] === END
    ? { id: bytes[1]!, position: bytes[2]! * 256 + bytes[3]! }
    : null;
}
