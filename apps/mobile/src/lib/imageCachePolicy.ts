/** A local file is a learner's poster, of which no copy may outlive the sign-out. */
export function getImageCachePolicy(uri: string | undefined): 'memory' | 'memory-disk' {
  return uri?.startsWith('file:') ? 'memory' : 'memory-disk';
}
