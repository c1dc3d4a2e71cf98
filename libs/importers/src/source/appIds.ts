// PluralPort's app ids. They are part of every imported record's id, so they must not change.
export const COVEY_APP_ID = 'covey';
export const PLURALKIT_APP_ID = 'pluralkit';
export const SIMPLY_PLURAL_APP_ID = 'simply_plural';
