import { ApiError } from '@music-discovery/contract';
import type { FastifyReply } from 'fastify';
import { parse } from 'range-parser';
import { createMediaNotFoundError } from './media-access.ts';
import { throwStoreError, type ByteRange, type MediaStore } from './media-store.ts';

export interface MediaFile {
  key: string;
  contentType: string;
  /** Added to a successful response. */
  headers?: Record<string, string>;
}

/** The bit of range-parser's result code that marks a syntax error. */
const malformedRangeFlag = 1;

/** As RFC 9110 allows, a malformed header or one with several ranges gets the whole file. */
function parseRangeHeader(reply: FastifyReply, sizeBytes: number): ByteRange | undefined {
  const header = reply.request.headers.range;
  if (header === undefined) return undefined;
  const { code, type, ranges } = parse(sizeBytes, header);
  const isMalformed = (code & malformedRangeFlag) !== 0;
  if (type !== 'bytes' || isMalformed || ranges.length > 1) return undefined;
  if (ranges.length === 0) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `Range must start before byte ${sizeBytes}`);
  }
  return ranges[0];
}

/** Responds to a GET or HEAD request, with or without `Range`. The caller has checked access. */
export async function sendMediaFile(
  mediaStore: MediaStore,
  reply: FastifyReply,
  { key, contentType, headers }: MediaFile,
): Promise<FastifyReply> {
  const sizeBytes = await mediaStore.getSizeBytes(key).catch(throwStoreError);
  if (sizeBytes === null) throw createMediaNotFoundError();
  const range = parseRangeHeader(reply, sizeBytes);
  const content =
    reply.request.method === 'HEAD'
      ? undefined
      : await mediaStore.readFile(key, range).catch(throwStoreError);

  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': 'private',
      'content-length': range ? range.end - range.start + 1 : sizeBytes,
      'content-type': contentType,
      'x-content-type-options': 'nosniff',
      ...headers,
    })
    .send(content);
}
