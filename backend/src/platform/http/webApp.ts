import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { commonRefusals } from '@citylife/contract/refusals';
import { API_PREFIX } from '@citylife/contract/route';
import staticFiles from '@fastify/static';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { photoPath } from '@citylife/contract/media';
import { refused } from '../refuse';
import type { Settings } from '../settings';

/** What a shared link says about itself, to chat previews and to readers with no JavaScript. */
export interface SharedContent {
  title: string;
  text: string;
  byline: string;
  photoKey?: string;
}

const SUMMARY_LENGTH = 200;
const GONE: SharedContent = {
  title: 'Artık mevcut değil',
  text: 'No longer available',
  byline: '',
};

/** The app's web build, from `folder`. */
export function createWebApp(folder: string, settings: Pick<Settings, 'publicUrl'>) {
  const shell = readFileSync(join(folder, 'index.html'), 'utf8');

  const originOf = (request: FastifyRequest) =>
    settings.publicUrl ?? `${request.protocol}://${request.host}`;

  const sendHtml = (reply: FastifyReply, html: string) =>
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);

  function sharePage({ title, text, byline, photoKey }: SharedContent, request: FastifyRequest) {
    const image = photoKey && originOf(request) + photoPath(photoKey);
    const tags = Object.entries({
      type: 'article',
      title,
      description: Array.from(text).slice(0, SUMMARY_LENGTH).join(''),
      url: originOf(request) + request.url,
      image,
    }).map(([name, value]) =>
      value ? `<meta property="og:${name}" content="${escapeHtml(value)}">` : '',
    );
    const article = `<article class="shared"><h1>${escapeHtml(title)}</h1><small>${escapeHtml(byline)}</small>
      ${photoKey ? `<img alt="" src="${photoPath(photoKey, 720)}">` : ''}<p>${escapeHtml(text)}</p></article>`;
    // Functions, because a replacement string would expand a user's "$&".
    return shell
      .replace(/<title>.*?<\/title>/, () => `<title>${escapeHtml(title)}</title>${tags.join('')}`)
      .replace('<div id="root">', (root) => root + article);
  }

  return {
    originOf,

    /** Serves `path`, which has an `:id`, as the app with that record's content in its HTML. */
    share(
      server: FastifyInstance,
      path: string,
      load: (id: string) => Promise<SharedContent | undefined>,
    ) {
      server.get<{ Params: { id: string } }>(
        path,
        { schema: { hide: true } },
        async (request, reply) => {
          const content = /^[\w-]+$/.test(request.params.id)
            ? await load(request.params.id)
            : undefined;
          return sendHtml(reply.code(content ? 200 : 404), sharePage(content ?? GONE, request));
        },
      );
    },

    async serve(server: FastifyInstance) {
      await server.register(staticFiles, {
        root: folder,
        index: false,
        wildcard: false,
        preCompressed: true,

        globIgnore: ['index.html', '**/*.br', '**/*.gz'],
        // Expo puts a hash of the content in the names of the files in its folders.
        setHeaders: (reply, file) =>
          reply.header(
            'cache-control',
            dirname(file) === folder ? 'no-cache' : 'public, max-age=31536000, immutable',
          ),
        cacheControl: false,
      });
      // Every screen has a URL, so any other page is the app's to route.
      server.setNotFoundHandler(async ({ method, url }, reply) => {
        const isFile = /^[^?]*\.\w+(\?|$)/.test(url) || url.startsWith('/.well-known/');
        if (url.startsWith(`${API_PREFIX}/`) || isFile || !['GET', 'HEAD'].includes(method)) {
          throw refused(commonRefusals.not_found);
        }
        return sendHtml(reply.code(200), shell);
      });
    },
  };
}

export type WebApp = ReturnType<typeof createWebApp>;
