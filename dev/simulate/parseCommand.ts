import { parseArgs } from 'node:util';
import * as v from 'valibot';

const USAGE = `Usage: npm run -s simulate -- COMMAND
  record|capture --input ARCHIVE --data-directory DIRECTORY [--realtime]
  verify --input ARCHIVE --data-directory DIRECTORY [--profile FILE] [--realtime]
  list --data-directory DIRECTORY`;

const DIRECTORY_OPTION = { 'data-directory': v.string() };
const TOOL_OPTIONS = {
  ...DIRECTORY_OPTION,
  input: v.string(),
  realtime: v.optional(v.boolean(), false),
};

const CommandSchema = v.variant('name', [
  v.strictObject({ name: v.picklist(['record', 'capture']), ...TOOL_OPTIONS }),
  v.strictObject({ name: v.literal('verify'), ...TOOL_OPTIONS, profile: v.optional(v.string()) }),
  v.strictObject({ name: v.literal('list'), ...DIRECTORY_OPTION }),
]);

export type Command = v.InferOutput<typeof CommandSchema>;
export type ToolCommand = Exclude<Command, { name: 'list' }>;

export function parseCommand(commandArguments: string[]): Command {
  const { positionals, values } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      input: { type: 'string' },
      'data-directory': { type: 'string' },
      profile: { type: 'string' },
      realtime: { type: 'boolean' },
    },
  });
  const result = v.safeParse(CommandSchema, { name: positionals.join(' '), ...values });
  if (!result.success) throw new Error(USAGE);
  return result.output;
}
