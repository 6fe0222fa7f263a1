import { readPhotoSource } from '@/db/photos';
import type { PhotoVariant } from '@/domain/photos';

import { useDatabaseQuery } from './useDatabaseQuery';

/** How long an image stays in memory after it has left the screen. */
const CACHE_MILLISECONDS: Record<PhotoVariant, number> = { full: 0, thumbnail: 10_000 };

function usePhotoQuery(photoId: string, variant: PhotoVariant) {
  return useDatabaseQuery(
    ['photo', photoId, variant],
    (sql) => readPhotoSource(sql, photoId, variant),
    // A photo never changes, so no write reloads it.
    { staleTime: 'static', gcTime: CACHE_MILLISECONDS[variant] },
  );
}

/** Returns the thumbnail while a full image loads, undefined before either, and null on failure. */
export function usePhotoSource(photoId: string, variant: PhotoVariant) {
  const thumbnailQuery = usePhotoQuery(photoId, 'thumbnail');
  const query = usePhotoQuery(photoId, variant);
  return query.isPending ? (thumbnailQuery.data ?? undefined) : (query.data ?? null);
}
