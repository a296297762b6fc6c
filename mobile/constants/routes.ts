/** Every route file by its group, the group's first screen first. A test holds this to the `app` folder. */
export const ROUTES = {
  auth: ['sign-in', 'create-organization'],
  installer: [
    'index',
    'jobs/[jobId]/index',
    'jobs/[jobId]/rounds/[round]',
    'jobs/[jobId]/tasks/[taskId]',
    'jobs/[jobId]/troubleshoot/[taskId]',
    'schedule',
    'profile',
  ],
  manager: [
    'qa/[jobId]',
    'qa/index',
    'projects/index',
    'projects/new',
    'projects/[projectId]/index',
    'projects/[projectId]/edit',
    'projects/[projectId]/jobs/[jobId]',
    'templates/index',
    'templates/new',
    'templates/[templateId]',
    'team',
  ],
  admin: ['integration'],
  links: ['join', 'magic-link'],
} satisfies Record<string, string[]>;
