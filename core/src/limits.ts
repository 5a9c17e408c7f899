/** The product's stated limits. Passing one gives a message that names it. */
export const LIMITS = {
  users: 1_000,
  vehicles: 2_000,
  partners: 500,
  jobsPerDay: 2_000,
  jobsPerDriverPerDay: 100,
  openShifts: 300,
  pointsPerBatch: 1_000,
  fileBytes: 10_485_760,
  /** Of one person's files that no record names yet. A 14-day backlog is about a third of it. */
  looseBytes: 500_000_000,
  photosPerRecord: 30,
  filesPerRegisterItem: 20,
  checklistItems: 200,
  inductionPages: 100,
  inductionQuestions: 100,
  inductionSlots: 20,
  filesPerSlot: 5,
  nameChars: 200,
  noteChars: 5_000,
  passwordMinChars: 10,
  passwordMaxChars: 128,
  csvRows: 500_000,
  pdfRows: 5_000,
  exportsAtOnce: 4,
  pageItems: 500,
} as const;

/** Admins are alerted when the last good backup is older. */
export const BACKUP_OVERDUE_DAYS = 2;
