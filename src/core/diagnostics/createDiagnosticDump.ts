import type { Item } from '../library/Item';
import { encodeUtf8 } from '../text/utf8';
import type { Toolkit } from '../Toolkit';
import type { DumpForm } from './dumpForm';
import { REASON_ENTRY_NAME } from './dumpReason';
import { readRequestHistory } from './requestHistory';

/** Saves a dump to the library. Without `sessionId`, it covers the most recent sessions. */
export async function createDiagnosticDump(
  toolkit: Toolkit,
  { reason, ticketReference }: DumpForm,
  sessionId: string | null = null,
): Promise<Item> {
  const histories = await readRequestHistory(toolkit, sessionId);
  const sessions = histories.map(({ session, errorCounts }) => ({ ...session, errorCounts }));
  const entries = [
    {
      name: REASON_ENTRY_NAME,
      bytes: encodeJson({ reason, ticketReference: ticketReference || null }),
    },
    { name: 'device.json', bytes: encodeJson(await readDeviceState(toolkit)) },
    { name: 'sessions.json', bytes: encodeJson(sessions) },
    ...histories.map(({ session, requestBytes }) => ({
      name: `requests/${session.id}.jsonl`,
      bytes: requestBytes,
    })),
    ...(await toolkit.logger.readFiles()),
  ];
  return toolkit.library.createDump({ entries, sessionId });
}

async function readDeviceState(toolkit: Toolkit): Promise<object> {
  const { arDevice, arSession } = toolkit;
  return {
    ...toolkit.deviceInfo,
    freeBytes: await toolkit.files.getFreeBytes(),
    isOnline: toolkit.network.isOnline(),
    thermalState: await arDevice.getThermalState(),
    cameraPermission: await arDevice.getCameraPermission(),
    arSession: arSession.state,
    trackingStatus: arSession.latestFrame?.trackingStatus ?? null,
    settings: toolkit.settings.values,
  };
}

function encodeJson(value: unknown): Uint8Array {
  return encodeUtf8(`${JSON.stringify(value, null, 2)}\n`);
}
