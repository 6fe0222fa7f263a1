import { z } from 'zod';

import { exportSignatureSchema } from './exportFormat';
import { upgradeVersion1Tags } from './version1Tags';

type ExportDocument = Record<string, unknown>;

/** Far above a valid name. The upgrade takes quadratic time in a name of stacked diacritics. */
const MAX_UPGRADED_NAME_LENGTH = 1_000;

const version1TagsSchema = z.array(
  z.looseObject({ name: z.string().max(MAX_UPGRADED_NAME_LENGTH), emoji: z.string().nullable() }),
);

/** The other fields that version 2 added have defaults in `journalExportSchema`. */
function upgradeFromVersion1(document: ExportDocument): ExportDocument {
  const tags = version1TagsSchema.safeParse(document.tags).data;
  return { ...document, formatVersion: 2, tags: tags ? upgradeVersion1Tags(tags) : document.tags };
}

/** The step at index N upgrades `formatVersion` N + 1. It leaves an invalid value for validation. */
const UPGRADE_STEPS = [upgradeFromVersion1];

/** Converts a parsed export of an earlier version to the current one. Other values are unchanged. */
export function upgradeExport(json: unknown): unknown {
  const document: ExportDocument | undefined = exportSignatureSchema.loose().safeParse(json).data;
  if (!document) return json;
  return UPGRADE_STEPS.slice(Number(document.formatVersion) - 1).reduce(
    (upgradedDocument, upgrade) => upgrade(upgradedDocument),
    document,
  );
}
