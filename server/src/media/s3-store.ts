import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from "@aws-sdk/client-s3";
import { SECOND } from "@tjd/core/time/units";
import { hash } from "node:crypto";
import type { Readable } from "node:stream";
import type { FileStore } from "../http/services";

/** `address` is `https://ACCESS_KEY:SECRET_KEY@host/bucket/optional-folder?region=name`. */
export function s3Store(address: string): FileStore {
  const { origin, username, password, pathname, searchParams } = new URL(address);
  const [Bucket, ...folders] = pathname.split("/").filter(Boolean);
  const client = new S3Client({
    endpoint: origin,
    region: searchParams.get("region") ?? "us-east-1",
    // Always given, or the SDK would search the environment and the network for some.
    credentials: {
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    },
    forcePathStyle: true,
    // By default the SDK adds CRC headers, which some stores refuse.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    // Without these, a store that has stopped answering would hold each upload open for good.
    requestHandler: { connectionTimeout: 5 * SECOND, socketTimeout: 15 * SECOND },
    // The device tries again too, and should hear of a fault before it gives up waiting.
    maxAttempts: 2,
  });
  const placeOf = (name: string) => ({ Bucket, Key: [...folders, name].join("/") });
  return {
    async put(name, bytes) {
      // A bucket with Object Lock requires a digest, and this one is as old as S3.
      const ContentMD5 = hash("md5", bytes, "base64");
      await client.send(new PutObjectCommand({ ...placeOf(name), Body: bytes, ContentMD5 }));
    },
    async remove(name) {
      try {
        await client.send(new DeleteObjectCommand(placeOf(name)));
      } catch (error) {
        const isForbidden =
          error instanceof S3ServiceException && error.$metadata.httpStatusCode === 403;
        if (!isForbidden) throw error;
      }
    },
    async open(name) {
      try {
        return (await client.send(new GetObjectCommand(placeOf(name)))).Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
  };
}
