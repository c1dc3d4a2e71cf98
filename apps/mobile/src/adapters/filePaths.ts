const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new TypeError(`uri must start with ${FILE_SCHEME}, received ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
