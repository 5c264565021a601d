import type { Module, Platform, WebApp } from '../../platform';
import type { Notify } from '../notifications';
import { createAlerts } from './alerts';
import { createBroadcasts } from './broadcasts';
import { commentEndpoints } from './comments/routes';
import type { NewsContext } from './context';
import { endFeatures } from './lifecycle';
import { newsPersonalData } from './personalData';
import { createPolls } from './polls';
import { newsReportable } from './reportable';
import { newsEndpoints } from './routes';
import { serveSharing } from './sharing';

export function createNews(platform: Platform, notify: Notify, webApp: WebApp): Module {
  const context: NewsContext = {
    ...platform,
    alerts: createAlerts(notify),
    broadcasts: createBroadcasts(platform),
  };
  const polls = createPolls(context);
  // Only what is published is ever sent to these rooms.
  const anyone = async () => true;
  return {
    endpoints: [...newsEndpoints(context, polls), ...commentEndpoints(context)],
    pages: (server) => serveSharing(server, platform.db, webApp),
    rooms: { news: anyone, item: anyone },
    jobs: [polls.closeDue, (tx) => endFeatures(context, tx)],
    reportable: newsReportable(context),
    personalData: newsPersonalData(context),
  };
}
