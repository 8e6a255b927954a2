import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { MAX_DURATION_MIN, MAX_NOTE_LENGTH } from '../../constants/limits';
import { MOODS, TOYS, type Session } from '../../types/session';
import { toIsoDateTime } from '../../utils/timeZones';
import { countCharacters } from '../inputSchemas';
import {
  awardSchema,
  catSchema,
  idSchema,
  portableSettingsSchema,
  prefsSchema,
  slotSchema,
} from '../recordSchemas';
import { BackupError, type RecordKind, type RecordLocation } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';

const NORMALIZED_INSTANT_LENGTH = toIsoDateTime(0).length;

/** The app compares instants as strings. One that is already normalized skips the slow parse. */
function normalizeInstant(instant: string): string {
  const isNormalized = instant.length === NORMALIZED_INSTANT_LENGTH && instant.endsWith('Z');
  return isNormalized ? instant : toIsoDateTime(Date.parse(instant));
}

/** `length` is never less than the character count, and is much quicker to read. */
function isWithinNoteLimit(note: string): boolean {
  return note.length <= MAX_NOTE_LENGTH || countCharacters(note) <= MAX_NOTE_LENGTH;
}

const instantSchema = z.iso.datetime({ offset: true, abort: true }).overwrite(normalizeInstant);

const sessionSchema = z.object({
  id: idSchema,
  catId: idSchema,
  startAt: instantSchema,
  localStartAt: z.templateLiteral([z.iso.date(), 'T', z.iso.time({ precision: -1 })]),
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  toy: z.enum(TOYS),
  mood: z.enum(MOODS),
  photoUri: z.string().nullable(),
  note: z.string().refine(isWithinNoteLimit),
  fromReminderSlotId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}) satisfies z.ZodType<Session>;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });

/** The fields that every version of the format has. */
const headerSchema = formatSchema.extend({ version: z.number() });

/** Leaves the records to `parseRecords`, which stops at the first invalid one. */
const documentSchema = headerSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  unreadableMonths: z.array(z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  settings: portableSettingsSchema,
  cats: z.array(z.unknown()),
  slots: z.array(z.unknown()),
  prefs: z.array(z.unknown()),
  awards: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, record?: RecordLocation) {
  const result = schema.safeParse(value);
  if (!result.success) {
    const field = result.error.issues[0]?.path.join('.') ?? '';
    throw new BackupError({ code: 'invalidField', field, record });
  }
  return result.data;
}

function parseRecords<Value>(kind: RecordKind, schema: z.ZodType<Value>, values: unknown[]) {
  return values.map((value, index) => parseValue(schema, value, { kind, index }));
}

function assertUniqueIds(kind: RecordKind, ids: string[]): void {
  const seenIds = new Set<string>();
  ids.forEach((id, index) => {
    if (seenIds.has(id)) {
      throw new BackupError({ code: 'duplicateId', record: { kind, index } });
    }
    seenIds.add(id);
  });
}

function assertCatsExist(kind: RecordKind, records: { catId: string }[], catIds: Set<string>) {
  const index = records.findIndex(({ catId }) => !catIds.has(catId));
  if (index !== -1) {
    throw new BackupError({ code: 'missingCat', record: { kind, index } });
  }
}

function hasUnsafePhotoUri({ photoUri }: { photoUri: string | null }): boolean {
  return photoUri !== null && (photoUri === '..' || /[/\\]/.test(photoUri));
}

function assertConsistency({ cats, slots, prefs, awards, sessions }: Backup): void {
  const getId = ({ id }: { id: string }) => id;
  const getCatId = ({ catId }: { catId: string }) => catId;
  assertUniqueIds('cat', cats.map(getId));
  assertUniqueIds('session', sessions.map(getId));
  assertUniqueIds('slot', slots.map(getId));
  assertUniqueIds('prefs', prefs.map(getCatId));
  assertUniqueIds('award', awards.map(getId));

  const catIds = new Set(cats.map(getId));
  assertCatsExist('session', sessions, catIds);
  assertCatsExist('slot', slots, catIds);
  assertCatsExist('prefs', prefs, catIds);
  assertCatsExist('award', awards, catIds);

  if (cats.some(hasUnsafePhotoUri) || sessions.some(hasUnsafePhotoUri)) {
    throw new BackupError({ code: 'unsafePath' });
  }
}

/** Returns `value` with normalized instants and no unknown fields, or throws `BackupError`. */
export function parseBackup(value: unknown): Backup {
  if (!formatSchema.safeParse(value).success) {
    throw new BackupError({ code: 'foreignFile' });
  }
  if (parseValue(headerSchema, value).version > BACKUP_VERSION) {
    throw new BackupError({ code: 'newerVersion' });
  }

  const { cats, slots, prefs, awards, sessions, ...fields } = parseValue(documentSchema, value);
  const backup: Backup = {
    ...fields,
    cats: parseRecords('cat', catSchema.extend({ createdAt: instantSchema }), cats),
    slots: parseRecords('slot', slotSchema, slots),
    prefs: parseRecords('prefs', prefsSchema, prefs),
    awards: parseRecords('award', awardSchema.extend({ awardedAt: instantSchema }), awards),
    sessions: parseRecords('session', sessionSchema, sessions),
  };
  assertConsistency(backup);
  return backup;
}

export function parseBackupJson(json: string): Backup {
  // `trim` also removes the byte order mark that Windows editors add.
  const [error, value] = attempt((): unknown => JSON.parse(json.trim()));
  if (error !== null) {
    throw new BackupError({ code: 'invalidJson' });
  }
  return parseBackup(value);
}
