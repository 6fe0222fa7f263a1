import { createSchema } from './001-createSchema';
import { addFavoritesFeelingsAndPhotos } from './002-addFavoritesFeelingsAndPhotos';
import { createWordIndex } from './003-createWordIndex';
import { trackErasedText } from './004-trackErasedText';
import { createSearchBacklog } from './005-createSearchBacklog';
import { simplifyInsertTriggers } from './006-simplifyInsertTriggers';
import type { Migration } from './runMigrations';

/**
 * The function at index N upgrades `user_version` N to N + 1. A released migration is never
 * edited, and calls no code that can change, apart from `updateSearchIndex`: a schema change is a
 * new file at the end.
 */
export const MIGRATIONS: readonly Migration[] = [
  createSchema,
  addFavoritesFeelingsAndPhotos,
  createWordIndex,
  trackErasedText,
  createSearchBacklog,
  simplifyInsertTriggers,
];
