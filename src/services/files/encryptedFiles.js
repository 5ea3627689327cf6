import { AppError } from '../../domain/errors';
import {
  HEADER_BYTES,
  countSegments,
  createSegmentCipher,
  decodeHeader,
  encodeHeader,
  getSegmentRange,
  getStoredSize,
} from './encryptedFileFormat';

/** Reads and writes single files in the encrypted format, one segment in memory at a time. */
export function createEncryptedFiles({ fileSystem, crypto, recordStore }) {
  async function openSegments(path, layout) {
    const deviceKey = await recordStore.getDeviceKey();
    const { encryptSegment, decryptSegment } = createSegmentCipher({ crypto, deviceKey, layout });
    return {
      async readSegment(segmentIndex) {
        const { start, end } = getSegmentRange(layout, segmentIndex);
        return decryptSegment(segmentIndex, await fileSystem.readRange(path, start, end));
      },
      writeSegment(segmentIndex, content) {
        const { start } = getSegmentRange(layout, segmentIndex);
        return fileSystem.writeRange(path, start, encryptSegment(segmentIndex, content));
      },
    };
  }

  /** Returns { sizeBytes, readRange(start, end) }. Throws `not-found` when `path` is absent. */
  async function openReader(path) {
    const layout = decodeHeader(await fileSystem.readRange(path, 0, HEADER_BYTES));
    const { segmentBytes, sizeBytes } = layout;
    const storedSize = await fileSystem.getSize(path);
    if (storedSize !== getStoredSize(layout)) {
      throw new AppError('file-corrupt', `Size ${storedSize} != ${getStoredSize(layout)}`);
    }
    const { readSegment } = await openSegments(path, layout);

    async function readRange(start, requestedEnd) {
      const end = Math.min(requestedEnd, sizeBytes);
      const output = new Uint8Array(Math.max(0, end - start));
      let offset = start;
      while (offset < end) {
        const segmentIndex = Math.floor(offset / segmentBytes);
        const segmentStart = segmentIndex * segmentBytes;
        const content = await readSegment(segmentIndex);
        output.set(content.subarray(offset - segmentStart, end - segmentStart), offset - start);
        offset = segmentStart + segmentBytes;
      }
      return output;
    }

    return { sizeBytes, readRange };
  }

  /** Returns a writer for `path` that keeps the segments of an earlier, interrupted writer. */
  async function openWriter(path, layout) {
    await fileSystem.writeRange(path, 0, encodeHeader(layout));
    const { readSegment, writeSegment } = await openSegments(path, layout);
    let segmentCount = 0;

    /** Passes each intact leading segment to `onContent`; `append` then continues after them. */
    async function resume(onContent) {
      try {
        for (; segmentCount < countSegments(layout); segmentCount += 1) {
          onContent(await readSegment(segmentCount));
        }
      } catch (error) {
        if (error.code !== 'file-corrupt') {
          throw error;
        }
      }
    }

    /** `bytes` must end at a segment boundary or at the end of the file. */
    async function append(bytes) {
      for (let offset = 0; offset < bytes.length; offset += layout.segmentBytes) {
        await writeSegment(segmentCount, bytes.subarray(offset, offset + layout.segmentBytes));
        segmentCount += 1;
      }
    }

    const getOffset = () => Math.min(segmentCount * layout.segmentBytes, layout.sizeBytes);
    return { resume, append, getOffset };
  }

  /** Replaces the file at `path` with `bytes`. Not atomic. */
  async function writeBytes(path, bytes, segmentBytes) {
    await fileSystem.removeFile(path);
    const writer = await openWriter(path, { segmentBytes, sizeBytes: bytes.length });
    await writer.append(bytes);
  }

  async function readBytes(path) {
    const reader = await openReader(path);
    return reader.readRange(0, reader.sizeBytes);
  }

  return { openReader, openWriter, readBytes, writeBytes };
}
