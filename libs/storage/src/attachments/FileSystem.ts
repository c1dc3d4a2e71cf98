export interface FileEntry {
  name: string;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

/** The app's private files. Paths are absolute and have no URI scheme. */
export interface FileSystem {
  /** Persistent, and excluded from the operating system's backups. */
  readonly attachmentDirectory: string;
  /** Emptied at every launch. Only files in here can be shared with other apps. */
  readonly temporaryDirectory: string;
  /** Creates missing parents too, and accepts a directory that exists. */
  createDirectory(path: string): Promise<void>;
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(path: string, position: number, length: number): Promise<Uint8Array>;
  /** Creates a missing file. Bytes outside the written range stay. */
  writeBytes(path: string, position: number, bytes: Uint8Array): Promise<void>;
  /** Replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Accepts a missing path. */
  deletePath(path: string): Promise<void>;
  /** Resolves to a URI that an image view can load. */
  getFileUri(path: string): Promise<string>;
}
