import { addressOf, type AnyInput, type RouteName } from '@smart-home/domain/api/call';
import type { Access, Method, Route } from '@smart-home/domain/api/route';
import { ROUTES } from '@smart-home/domain/api/routes';
import * as z from 'zod';
import type { Crew } from './crew';
import { allSamples } from './samples';
import { makeScene } from './samples/scene';
import type { TestServer } from './server';

export interface RouteCase extends AnyInput {
  name: RouteName;
  method: Method;
  path: string;
  access: Access;
  queryNames: string[];
  /** It names one of the crew's records, in its path or its body. */
  namesRecord: boolean;
}

/** A well-formed request for each route, made from `samples/`. */
export async function everyRoute(
  server: TestServer,
  crew: Crew,
): Promise<{ routes: RouteCase[]; recordIds: string[] }> {
  const scene = await makeScene(server, crew);
  const samples = await allSamples(scene);
  const { recordIds } = scene;
  const routes = (Object.keys(ROUTES) as RouteName[]).map((name): RouteCase => {
    const { access, query }: Route = ROUTES[name];
    const sample: AnyInput = samples[name];
    const text = JSON.stringify(sample);
    return {
      ...sample,
      ...addressOf(name, sample),
      name,
      access,
      queryNames: Object.keys((query && z.toJSONSchema(query, { io: 'input' }).properties) ?? {}),
      namesRecord: sample.id !== undefined || recordIds.some((id) => text.includes(id)),
    };
  });
  // Deletions last, so that every other sample still finds its record.
  routes.sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));
  return { routes, recordIds };
}
