import {existsSync} from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import path from 'node:path';
import type {Plugin} from 'vite';
import type {StoredFile} from '../../src/domain/backup/backupFile';

interface Reply {
  status: number;
  body?: string | Uint8Array;
}

/** Matches /DIRECTORY/ and /DIRECTORY/FILE_NAME. */
const URL_PATTERN = /^\/((?:icloud|local)-[0-9a-z]{10})\/([^/]*)$/;
const FILE_NAME_PATTERN =
  /^greenby-[a-z]+-[0-9a-z]{10}-\d{8}T\d{9}Z\.json\.gz$/;

async function listFiles(directoryPath: string): Promise<StoredFile[]> {
  const fileNames = existsSync(directoryPath)
    ? await readdir(directoryPath)
    : [];
  return Promise.all(
    fileNames
      .filter(fileName => FILE_NAME_PATTERN.test(fileName))
      .map(async fileName => ({
        fileName,
        sizeBytes: (await stat(path.join(directoryPath, fileName))).size,
        uploadState: 'uploaded',
        isDownloaded: true,
      })),
  );
}

async function handleFileRequest(
  request: IncomingMessage,
  filePath: string,
): Promise<Reply> {
  switch (request.method) {
    case 'GET':
      return existsSync(filePath)
        ? {status: 200, body: await readFile(filePath)}
        : {status: 404};
    case 'PUT':
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(`${filePath}.partial`, request);
      await rename(`${filePath}.partial`, filePath);
      return {status: 204};
    case 'DELETE':
      await rm(filePath, {force: true});
      return {status: 204};
    default:
      return {status: 405};
  }
}

async function handleRequest(
  request: IncomingMessage,
  rootPath: string,
): Promise<Reply> {
  // The browser sets this header, and a page cannot change it.
  if (request.headers['sec-fetch-site'] !== 'same-origin') {
    return {status: 403, body: 'Sec-Fetch-Site must be same-origin'};
  }
  const [, directoryName, fileName = ''] =
    URL_PATTERN.exec(request.url ?? '') ?? [];
  if (directoryName && fileName === '' && request.method === 'GET') {
    const files = await listFiles(path.join(rootPath, directoryName));
    return {status: 200, body: JSON.stringify(files)};
  }
  if (directoryName && FILE_NAME_PATTERN.test(fileName)) {
    return handleFileRequest(
      request,
      path.join(rootPath, directoryName, fileName),
    );
  }
  return {
    status: 400,
    body: 'The path must be a backup directory and file name',
  };
}

/** Serves the preview's backup directories, which are under rootPath, at /backups. */
export function createBackupRoutePlugin(rootPath: string): Plugin {
  return {
    name: 'backup-route',
    configureServer(server) {
      server.middlewares.use('/backups', (request, response, next) => {
        handleRequest(request, rootPath).then(
          ({status, body}) =>
            response
              .writeHead(status, {'Content-Type': 'application/octet-stream'})
              .end(body),
          next,
        );
      });
    },
  };
}
