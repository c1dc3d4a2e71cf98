/** What users read when a whole file is refused. */
export const REFUSAL_TEXTS = {
  emptyFile: 'This file is empty. Download or copy it again.',
  fileTooLarge: 'This file is too large. Covey can import files of up to 100 MB.',
  archiveTooLarge:
    'This ZIP is too large once unpacked. The limit is 100 MB for each file in it and 500 MB in all.',
  damagedArchive:
    'This ZIP is incomplete or damaged. It may have been cut off while downloading. Try another copy.',
  damagedJson:
    'This file is incomplete or damaged: it isn’t valid JSON. It may have been cut off while downloading. Try another copy.',
  invalidEncoding:
    'This file is damaged, or was saved in an encoding other than UTF-8. Use the original export, or save it again as UTF-8.',
  unknownFormat:
    'Covey doesn’t recognize this file’s format. It reads exports from Simply Plural, PluralKit, PluralPort, Octocon, Ampersand and Tupperbox. A Covey backup opens under Backup.',
  ampersandArchive:
    'This is an Ampersand archive, which Covey can’t read. In Ampersand, export as JSON instead.',
  unsupportedPluralPortVersion:
    'This file uses a version of PluralPort that Covey doesn’t know. Update Covey and try again.',
  avatarsWithoutProfiles:
    'These avatars don’t match anyone in Covey yet. Choose your Simply Plural export (the JSON file) first, then add this ZIP.',
  notAvatarArchive:
    'This isn’t Simply Plural’s avatar ZIP. Look for a file whose name starts with “Avatars”.',
};
