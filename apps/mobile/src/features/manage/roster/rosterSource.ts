import type { RosterRequest } from '../../../api/generated/endpoints.schemas';
import { MAX_ROSTER_BASE64_LENGTH } from '../../../api/limits';
import type { PickedFile } from '../../../device/DocumentServices';

const MAX_ROSTER_SIZE_BYTES = (MAX_ROSTER_BASE64_LENGTH * 3) / 4;

/** `file` takes precedence over `text`. */
export interface RosterSource {
  file?: PickedFile;
  text: string;
  groupName: string;
}

export function isSourceEmpty({ file, text }: RosterSource): boolean {
  return !file && text.trim() === '';
}

export function isSourceTooLarge({ file, text }: RosterSource): boolean {
  return (file?.sizeBytes ?? text.length) > MAX_ROSTER_SIZE_BYTES;
}

export async function buildRosterRequest(source: RosterSource): Promise<RosterRequest> {
  const { file, text, groupName } = source;
  const content = file ? { fileBase64: await file.readBase64() } : { text };
  return { ...content, defaultGroupName: groupName.trim() || null };
}
