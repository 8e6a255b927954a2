/** A form's photo: a file in the photo directory, or a picked file that is not saved yet. */
export type PhotoDraft = { kind: 'stored'; photoUri: string } | { kind: 'temporary'; path: string };
