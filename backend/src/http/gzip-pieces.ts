import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);

/** Text that has been compressed and left open, so that it can be part of many replies. */
export interface Piece {
  deflated: Buffer[];
  crc: number;
  size: number;
}

export async function compressPiece(text: string): Promise<Piece> {
  const deflated = await promisify(deflateRaw)(text, { finishFlush: constants.Z_SYNC_FLUSH });
  return { deflated: [deflated], crc: crc32(text), size: Buffer.byteLength(text) };
}

export function joinPieces(pieces: Piece[]): Piece {
  const zeros = Buffer.alloc(Math.max(...pieces.map(({ size }) => size)));
  return pieces.reduce((before, { deflated, crc, size }) => {
    // A CRC is linear, so what the earlier text adds to it can be found with zeros for this text.
    const blank = zeros.subarray(0, size);
    return {
      deflated: [...before.deflated, ...deflated],
      crc: (crc ^ crc32(blank, before.crc) ^ crc32(blank)) >>> 0,
      size: before.size + size,
    };
  });
}

/** One whole gzip stream: the piece, then the ending. */
export function gzipWithEnding({ deflated, crc, size }: Piece, ending: string): Buffer[] {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(ending, crc));
  trailer.writeUInt32LE(size + Buffer.byteLength(ending), 4);
  return [GZIP_HEADER, ...deflated, deflateRawSync(ending), trailer];
}
