export type ImportOptions = {
  /** Applies to past doses that have no status. */
  markPastTaken: boolean;
  includeUpcoming: boolean;
  /** For pauses from today on. Until the patient answers, the review includes them. */
  includePauses?: boolean;
  overwriteDuplicates: boolean;
};

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  markPastTaken: true,
  includeUpcoming: false,
  overwriteDuplicates: false,
};
