/** The log server. */
export interface LogSink {
  deleteEntries(installationToken: string): Promise<void>;
}
