export interface FilePicker {
  /** Returns the chosen file's URI, for `FileStore.copyFrom`, or null if the user cancels. */
  pickFile(): Promise<string | null>;
}
