import { unzipSync } from 'fflate';
import { setTimeout as sleep } from 'node:timers/promises';

import { ReplayArDevice } from '../../../dev/replay/ReplayArDevice';
import { createDiagnosticDump } from '../../../src/core/diagnostics/createDiagnosticDump';
import { ITEM_TYPES } from '../../../src/core/library/Item';
import { createLocalizationService } from '../../../src/core/localization/providers/registry';
import { shareReportAsCsv, shareReportAsHtml } from '../../../src/core/sessions/export/shareReport';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { openToolkit } from '../../../src/core/Toolkit';
import { Verifier } from '../../../src/core/verify/Verifier';
import { createWalk } from '../../support/createWalk';
import { createServicesWithLogSink } from '../../support/logging/openTestLog';
import { HTML_OPTIONS } from '../../support/sessions/storedSessions';
import { containsText } from './containsText';
import { openDatabaseFile } from './openDatabaseFile';

const DUMP_FORM = { reason: 'Test', ticketReference: '' };

/** Runs the app with the real provider adapters, and collects what it stores, shares and uploads. */
export class ObservedApp {
  private readonly sharedBytes = { 'text/html': [], 'text/csv': [] };

  private constructor(
    readonly toolkit,
    private readonly readDatabaseBytes: () => Buffer,
  ) {
    toolkit.shareSheet.shareFile = async ({ uri, mimeType }) => {
      const path = uri.replace(toolkit.cacheFiles.getUri(''), '');
      this.sharedBytes[mimeType].push(await toolkit.cacheFiles.readFile(path));
    };
  }

  static async open() {
    const { sqlConnection, readDatabaseBytes } = openDatabaseFile();
    const toolkit = await openToolkit({
      ...createServicesWithLogSink(),
      sqlConnection,
      createLocalizationService,
      arDevice: new ReplayArDevice(createWalk(0.5), { isRealtime: false, isLooping: false }),
    });
    await toolkit.settings.setValue('uploadOptIn', true);
    return new ObservedApp(toolkit, readDatabaseBytes);
  }

  /** Runs a tool through a short walk. */
  async runTool({ start, stop, waitForFrame }) {
    const { arSession, arDevice } = this.toolkit;
    await arSession.open('720p');
    await start();
    while (arDevice.hasNextFrame) {
      await arDevice.emitNextFrame();
      await waitForFrame();
    }
    await stop();
    await arSession.close();
  }

  /** Records a session, shares its report and dumps it. Returns the final snapshot. */
  async verifyMap(mapRefId: string) {
    const verifier = await Verifier.create(this.toolkit, mapRefId);
    verifier.start();
    await this.runTool({
      start: () => verifier.startRecording(),
      stop: () => verifier.finish(),
      waitForFrame: () => verifier.recorder.waitForWrites().then(() => verifier.waitForRequest()),
    });
    const report = await loadReport(this.toolkit, verifier.sessionId);
    await shareReportAsHtml(this.toolkit, report, HTML_OPTIONS);
    await shareReportAsCsv(this.toolkit, report);
    await createDiagnosticDump(this.toolkit, DUMP_FORM, verifier.sessionId);
    return verifier.getSnapshot();
  }

  /** Uploads the logs, and returns the bytes of each kind of output. */
  async collectOutputs() {
    const { toolkit } = this;
    await this.uploadLogs();
    const readFiles = (files) => files.listFilePaths().map((path) => files.getBytes(path));
    return {
      logs: Buffer.concat((await toolkit.logger.readFiles()).map((file) => file.bytes)),
      uploads: Buffer.from(JSON.stringify(toolkit.logSink.batches)),
      database: this.readDatabaseBytes(),
      files: Buffer.concat([toolkit.files, toolkit.cacheFiles].flatMap(readFiles)),
      archives: await this.unzipItems(ITEM_TYPES.filter((type) => type !== 'diagnostic_dump')),
      dumps: await this.unzipItems(['diagnostic_dump']),
      htmlReports: Buffer.concat(this.sharedBytes['text/html']),
      csvReports: Buffer.concat(this.sharedBytes['text/csv']),
    };
  }

  private async uploadLogs() {
    const { logger, network, database } = this.toolkit;
    await logger.flush();
    // A reconnection starts the upload without its delay.
    network.setValue(true);
    while ((await database.query('SELECT 1 FROM pendingLogEntries')).length > 0) await sleep(1);
    logger.close();
  }

  private async unzipItems(types) {
    const { library, files } = this.toolkit;
    const items = await library.listItems({ types, limit: 100, offset: 0 });
    return Buffer.concat(
      items.flatMap((item) => Object.values(unzipSync(files.getBytes(item.filePath)))),
    );
  }
}

/** The names of the outputs that hold `text` in any encoding. */
export function findOutputsWithText(outputs: Record<string, Uint8Array>, text: string) {
  return Object.keys(outputs).filter((name) => containsText(outputs[name], text));
}
