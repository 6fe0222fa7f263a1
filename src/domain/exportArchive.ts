// The member names of the zip that a journal with photos is exported as.

export const ARCHIVE_JSON_NAME = 'maknun-journal.json';

/** Holds `<photo id>.jpg` for each photo. */
export const ARCHIVE_PHOTO_DIRECTORY_NAME = 'photos';
