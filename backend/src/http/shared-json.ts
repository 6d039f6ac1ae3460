import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);

/**
 * A large JSON object that many callers are sent, each with a few fields of their own. The shared
 * fields are serialised and compressed once. Their deflate stream is left open, so each reply
 * only has to add its own ending.
 */
export class SharedJson {
  private readonly start: Buffer;
  private compressed: Promise<{ bytes: Buffer; crc: number }> | undefined;

  constructor(shared: object) {
    this.start = Buffer.from(JSON.stringify(shared)).subarray(0, -1);
  }

  plain(own: object): Buffer[] {
    return [this.start, this.ending(own)];
  }

  async gzipped(own: object): Promise<Buffer[]> {
    const { bytes, crc } = await (this.compressed ??= this.compress());
    const ending = this.ending(own);
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(crc32(ending, crc));
    trailer.writeUInt32LE(this.start.length + ending.length, 4);
    return [GZIP_HEADER, bytes, deflateRawSync(ending), trailer];
  }

  private ending(own: object): Buffer {
    return Buffer.from(`,${JSON.stringify(own).slice(1)}`);
  }

  private async compress() {
    const options = { finishFlush: constants.Z_SYNC_FLUSH, chunkSize: 256 * 1024 };
    return { bytes: await promisify(deflateRaw)(this.start, options), crc: crc32(this.start) };
  }
}
