import { daylioCsvSource } from './daylioCsv';
import type { ImportSource } from './importSource';
import { maknunJsonSource } from './maknunJson';

/** The first source that matches a file reads it. The Import screen lists them in this order. */
export const IMPORT_SOURCES: ImportSource[] = [maknunJsonSource, daylioCsvSource];
