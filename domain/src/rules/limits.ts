/** Every stated limit, shared by the forms and the server. */
export const LIMITS = {
  name: 120,
  unitLabel: 40,
  search: 120,
  checklistItem: 200,
  checklistItems: 50,
  comment: 1000,
  note: 5000,
  guideSteps: 30,
  tasksPerJob: 100,
  bulkJobs: 500,
  selectedJobs: 2000,
  pageSize: 500,
  photosPerTask: 30,
  photoLongEdge: 2048,
  photoBytes: 10 * 1024 * 1024,
  passwordMin: 8,
  passwordMax: 200,
  serialMin: 4,
  serialMax: 64,
  setupCode: 512,
} as const;

export const DEFAULT_PAGE_SIZE = 30;
export const DEFAULT_MIN_PHOTOS = 1;
export const DEFAULT_MAX_PHOTOS = 10;
