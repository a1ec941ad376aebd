import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { noop, retry } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { MediaStore } from '../features/media/media-store.ts';
import type { S3Config } from '../service-configs.ts';

const connectionTimeoutMs = 3000;
/** A download is idle while the listener's buffer is full. */
const idleTimeoutMs = 120_000;
/** Every media request starts with HeadObject, so this bounds the delay from an unresponsive store. */
const headTimeoutMs = 6000;
/** The SDK does not retry a request whose body is a stream. */
const putRetryOptions = { retries: 2, delay: 200 };
/** Each download holds a connection, so with the SDK's default of 50, slow clients would block the others. */
const agentOptions = { maxSockets: Infinity };

function createClient(config: S3Config): S3 {
  return new S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    // Several S3-compatible stores reject the checksum trailers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Callers log each error. The SDK would also print plain text between the JSON log lines.
    logger: { debug: noop, info: noop, warn: noop, error: noop },
    requestHandler: {
      connectionTimeout: connectionTimeoutMs,
      socketTimeout: idleTimeoutMs,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

/** The file has no name, so the system frees it when it is closed or the process is killed. */
async function openUnlinkedFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `music-discovery-object-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  await unlink(filePath);
  return file;
}

export function createS3MediaStore(config: S3Config): MediaStore {
  const client = createClient(config);
  const bucket = config.S3_BUCKET;

  return {
    // `content` streams through a local file, because PutObject needs the length first and times out when
    // a phone stalls. A multipart upload would instead hold 5 MiB parts in memory, and leave them in the
    // bucket after a crash.
    async writeFile(key, content) {
      await using file = await openUnlinkedFile();
      await writeFile(file, content);
      const { size } = await file.stat();
      await retry(() => {
        const body = file.createReadStream({ start: 0, autoClose: false });
        return client.putObject({ Bucket: bucket, Key: key, Body: body, ContentLength: size });
      }, putRetryOptions);
    },

    async readFile(key, range) {
      const rangeHeader = range && `bytes=${range.start}-${range.end}`;
      const object = await client.getObject({ Bucket: bucket, Key: key, Range: rangeHeader });
      return object.Body as Readable;
    },

    async getSizeBytes(key) {
      try {
        const abortSignal = AbortSignal.timeout(headTimeoutMs);
        const object = await client.headObject({ Bucket: bucket, Key: key }, { abortSignal });
        return object.ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },

    async deleteDirectory(directoryKey) {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${directoryKey}/` });
      for await (const { Contents: objects = [] } of pages) {
        for (const object of objects) await client.deleteObject({ Bucket: bucket, Key: object.Key });
      }
    },
  };
}
