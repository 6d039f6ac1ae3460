import { buffer } from 'node:stream/consumers';
import { constants, crc32, createDeflateRaw, deflateRawSync } from 'node:zlib';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);

/** An object's fields or a list's entries, without the brackets round them. */
const inside = (value: object) => JSON.stringify(value).slice(1, -1);

export interface SharedJson<Fields> {
  fields: Fields;
  /** The whole object as gzip, with one caller's own fields added. */
  gzipWith: (ownFields: object) => Buffer[];
}

/**
 * A JSON object with one long list, to be sent to many callers. `read` hands over the list in
 * pieces, and resolves to the other fields. All of that is compressed once, as it comes, and the
 * deflate stream is left open so that each reply can add its own ending.
 */
export async function shareJson<Fields extends object>(
  listName: string,
  read: (addToList: (entries: object[]) => void) => Promise<Fields>,
): Promise<SharedJson<Fields>> {
  const deflate = createDeflateRaw({ finishFlush: constants.Z_SYNC_FLUSH, chunkSize: 64 * 1024 });
  const compressed = buffer(deflate);
  let [crc, size, separator] = [0, 0, ''];
  function write(text: string) {
    const bytes = Buffer.from(text);
    [crc, size] = [crc32(bytes, crc), size + bytes.length];
    deflate.write(bytes);
  }

  let fields: Fields;
  try {
    write(`{${JSON.stringify(listName)}:[`);
    fields = await read((entries) => {
      if (entries.length === 0) return;
      write(separator + inside(entries));
      separator = ',';
    });
    write(`],${inside(fields)},`);
  } finally {
    deflate.end();
  }

  const shared = await compressed;
  return {
    fields,
    gzipWith(ownFields) {
      const ending = Buffer.from(`${inside(ownFields)}}`);
      const trailer = Buffer.alloc(8);
      trailer.writeUInt32LE(crc32(ending, crc));
      trailer.writeUInt32LE(size + ending.length, 4);
      return [GZIP_HEADER, shared, deflateRawSync(ending), trailer];
    },
  };
}
