import type { ROUTES } from '@smart-home/domain/api/routes';
import { authSamples } from './auth';
import { editSamples } from './edits';
import { guideSamples } from './guides';
import { integrationSamples } from './integration';
import { jobSamples } from './jobs';
import { meSamples } from './me';
import { memberSamples } from './members';
import { moveInSamples } from './moveIns';
import { pairingSamples } from './pairings';
import { photoSamples } from './photos';
import { projectSamples } from './projects';
import { qaSamples } from './qa';
import type { Samples } from './scene';
import { syncSamples } from './sync';
import { templateSamples } from './templates';
import { wayForwardSamples } from './waysForward';

/** A route with no sample fails to compile, here or in its resource's file. */
export const allSamples: Samples<typeof ROUTES> = async (scene) => ({
  ...(await authSamples(scene)),
  ...(await meSamples(scene)),
  ...(await memberSamples(scene)),
  ...(await projectSamples(scene)),
  ...(await templateSamples(scene)),
  ...(await jobSamples(scene)),
  ...(await editSamples(scene)),
  ...(await photoSamples(scene)),
  ...(await integrationSamples(scene)),
  ...(await pairingSamples(scene)),
  ...(await guideSamples(scene)),
  ...(await moveInSamples(scene)),
  ...(await qaSamples(scene)),
  ...(await wayForwardSamples(scene)),
  ...(await syncSamples(scene)),
});
