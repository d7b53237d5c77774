import { rosterOptions } from '@kp/contract/api/rosterImport';
import { ROSTER_MAX_BYTES, XLSX_TYPE } from '@kp/contract/rules/rosterColumns';
import { monthOf } from '@kp/contract/rules/time';
import { ADMINS } from '../../access/actor';
import { anyOf, canSeeBranch } from '../../access/rules';
import { Problem } from '../../platform/errors';
import { endpoint, type Endpoint, type SignedInCall } from '../endpoint';
import { planImport, previewOf } from './plan';
import { currentRun, forgetRun, startRun } from './runs';
import { readRosterFile, templateFile } from './spreadsheet';

const limits = { fileSize: ROSTER_MAX_BYTES, files: 1, fields: 10, fieldSize: 100 };

async function receiveParts({ request }: SignedInCall<'POST /roster-import'>) {
  const fields: Record<string, unknown> = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    throw new Problem(
      Object(error).code === 'FST_REQ_FILE_TOO_LARGE' ? 'roster_too_large' : 'malformed',
    );
  }
  if (!bytes) throw new Problem('required', { field: 'file' });
  return { bytes, options: rosterOptions.parse(fields) };
}

async function receiveRoster(call: SignedInCall<'POST /roster-import'>) {
  const { db, actor, language } = call;
  const { bytes, options } = await receiveParts(call);
  if (!(await canSeeBranch(db, actor, options.branchId ?? []))) throw new Problem('not_found');
  if (options.billingFrom && options.billingFrom < monthOf(actor.today)) {
    throw new Problem('roster_billing_past', { field: 'billingFrom' });
  }
  return { options, roster: await readRosterFile(bytes, { language, today: actor.today }) };
}

const admins = anyOf(ADMINS);

export const rosterImportEndpoints: Endpoint[] = [
  endpoint('GET /roster-import/template', admins, async ({ reply, actor, language }) =>
    reply
      .type(XLSX_TYPE)
      .header('content-disposition', 'attachment; filename="roster.xlsx"')
      .send(Buffer.from(await templateFile({ language, today: actor.today }))),
  ),
  endpoint('POST /roster-import/preview', admins, async (call) => {
    const { roster, options } = await receiveRoster(call);
    return previewOf(
      await planImport(call.db, call.actor, roster, options.branchId),
      call.language,
    );
  }),
  endpoint('POST /roster-import', admins, async (call) => {
    const { roster, options } = await receiveRoster(call);
    return startRun(call, roster, options);
  }),
  endpoint('GET /roster-import', admins, async ({ db, actor }) => currentRun(db, actor.id)),
  endpoint('DELETE /roster-import', admins, async ({ db, actor }) => {
    forgetRun(db, actor.id);
    return {};
  }),
];
