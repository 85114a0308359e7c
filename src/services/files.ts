export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before reading so that a huge file can be refused at once. */
  size: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared. */
  share(file: SharedFile): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
