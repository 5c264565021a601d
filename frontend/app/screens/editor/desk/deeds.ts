import { deskRoutes } from '@citylife/contract/desk';
import { officialRoutes } from '@citylife/contract/officials';
import { reportRoutes } from '@citylife/contract/reports';
import type { Route, RouteInput } from '@citylife/contract/route';
import { write } from '../../../hooks/writes';
import { toast } from '../../../services/toast';

export const DESK_ROUTES = [
  deskRoutes.waiting,
  deskRoutes.applications,
  deskRoutes.log,
  reportRoutes.queue,
  reportRoutes.suspensions,
  officialRoutes.list,
];

/** An editor's write, which reloads the desk and says that it is done. Rejects with a `Failure`. */
export async function act<R extends Route>(route: R, input: RouteInput<R>, done: string) {
  await write(route, input, DESK_ROUTES);
  toast(done);
}
