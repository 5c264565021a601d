import { newsRoutes } from '@citylife/contract/newsRoutes';
import type { RouteInput } from '@citylife/contract/route';
import type { Client } from './client';

type Post = RouteInput<typeof newsRoutes.publish>['body'];

export const postNews = (author: Client, post?: Partial<Post>, idempotencyKey?: string) =>
  author.call(newsRoutes.publish, {
    body: { kind: 'citizen', title: 'Mahalleden bir haber', neighbourhoodId: 'fatih', ...post },
    idempotencyKey,
  });
