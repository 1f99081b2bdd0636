/** Entries are part of the stored formats of drafts and unsent records. */
import type { EntryResponse, MediaKind, Phase } from '../../api/generated/endpoints.schemas';

export interface TextEntry {
  id: string;
  phase: Phase;
  kind: 'text';
  text: string;
}

export interface Clip {
  kind: MediaKind;
  mediaId: string;
  durationSec: number;
  /** Set for a clip that was recorded on this device and that the server may not have yet. */
  localFile?: { sizeBytes: number };
}

export interface MediaEntry extends Clip {
  id: string;
  phase: Phase;
}

export type LocalEntry = TextEntry | MediaEntry;
export type LocalClip = Required<MediaEntry>;

export function convertServerEntry(entry: EntryResponse): LocalEntry {
  const { id, phase, kind } = entry;
  return kind === 'text'
    ? { id, phase, kind, text: entry.text ?? '' }
    : { id, phase, kind, mediaId: entry.mediaId ?? '', durationSec: entry.durationSec ?? 0 };
}

function isLocalClip(entry: LocalEntry): entry is LocalClip {
  return entry.kind !== 'text' && entry.localFile !== undefined;
}

export function listLocalClips({ entries }: { entries: LocalEntry[] }): LocalClip[] {
  return entries.filter(isLocalClip);
}

export function findLastTextEntry(entries: LocalEntry[], phase: Phase): TextEntry | undefined {
  return entries
    .filter((entry) => entry.kind === 'text')
    .findLast((entry) => entry.phase === phase);
}
