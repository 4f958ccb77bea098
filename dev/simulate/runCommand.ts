import { basename, dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { crc32 } from 'node:zlib';

import type { CaptureStats } from '../../src/core/capture/CaptureStats';
import { ITEM_TYPES, type Item } from '../../src/core/library/Item';
import { createLocalizationService } from '../../src/core/localization/providers/registry';
import { RecordingReader } from '../../src/core/recording/RecordingReader';
import { openToolkit, type Toolkit } from '../../src/core/Toolkit';
import { createNodeServices } from '../node/createNodeServices';
import { NodeFileSystem } from '../node/NodeFileSystem';
import { loadReplaySource } from '../replay/loadReplaySource';
import { ReplayArDevice } from '../replay/ReplayArDevice';
import { EMPTY_REPLAY_SOURCE } from '../replay/ReplaySource';
import type { Command, ToolCommand } from './parseCommand';
import { startTool, type RunningTool } from './startTool';

/** The command paces the frames itself, so that a tool starts at the input's first frame. */
const MANUAL_REPLAY = { isRealtime: false, isLooping: false };

type PrintedItem = Item & { captureStats?: CaptureStats };

export function runCommand(command: Command): Promise<PrintedItem | PrintedItem[]> {
  return command.name === 'list' ? listItems(command['data-directory']) : simulateTool(command);
}

async function listItems(dataDirectory: string): Promise<PrintedItem[]> {
  const device = new ReplayArDevice(EMPTY_REPLAY_SOURCE, MANUAL_REPLAY);
  const toolkit = await openToolkit(createNodeServices(dataDirectory, device));
  const limit = await toolkit.library.countItems();
  const items = await toolkit.library.listItems({ types: ITEM_TYPES, limit, offset: 0 });
  await closeToolkit(toolkit);
  return Promise.all(items.map((item) => addCaptureStats(toolkit, item)));
}

async function simulateTool(command: ToolCommand): Promise<PrintedItem> {
  const files = new NodeFileSystem(dirname(command.input));
  const reader = await RecordingReader.open(
    { files, computeCrc32: crc32 },
    basename(command.input),
  );
  const device = new ReplayArDevice(await loadReplaySource(reader), MANUAL_REPLAY);
  const services = createNodeServices(command['data-directory'], device);
  const usesProvider = command.name === 'verify' && command.profile !== undefined;
  const toolkit = await openToolkit(
    usesProvider ? { ...services, createLocalizationService } : services,
  );
  try {
    await toolkit.arSession.open(toolkit.settings.values.resolution);
    const tool = await startTool(toolkit, command);
    const savedItem = new Promise<Item>((resolve, reject) => {
      tool.recorder.events.on('saved', resolve);
      tool.recorder.events.on('failed', reject);
    });
    const [item] = await Promise.all([savedItem, replayInput(device, tool, command.realtime)]);
    return await addCaptureStats(toolkit, item);
  } finally {
    await closeToolkit(toolkit);
    await reader.close();
  }
}

async function replayInput(
  device: ReplayArDevice,
  tool: RunningTool,
  isRealtime: boolean,
): Promise<void> {
  const startedAtMs = Date.now();
  for (const { timestampUs } of device.source.frames) {
    if (isRealtime) await sleep(Math.max(0, startedAtMs + timestampUs / 1000 - Date.now()));
    await device.emitNextFrame();
    if (!isRealtime) await Promise.all([tool.recorder.waitForWrites(), tool.waitForRequest?.()]);
  }
  await tool.waitForRequest?.();
  await tool.stop();
}

async function addCaptureStats({ library }: Toolkit, item: Item): Promise<PrintedItem> {
  const { captureStats } = await library.getItemStats(item.id);
  return captureStats ? { ...item, captureStats } : item;
}

async function closeToolkit({ arSession, logger }: Toolkit): Promise<void> {
  await arSession.close();
  await logger.flush();
  logger.close();
}
