import * as v from 'valibot';

const MAX_REASON_LENGTH = 2000;
const MAX_TICKET_REFERENCE_LENGTH = 200;

export const DumpFormSchema = v.object({
  reason: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Say what went wrong, in a few words.'),
    v.maxLength(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters.`),
  ),
  ticketReference: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(
      MAX_TICKET_REFERENCE_LENGTH,
      `Use at most ${MAX_TICKET_REFERENCE_LENGTH} characters.`,
    ),
  ),
});

export type DumpForm = v.InferOutput<typeof DumpFormSchema>;
