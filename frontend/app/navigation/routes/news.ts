import { lazy } from 'react';
import ComposeScreen from '../../screens/resident/news/compose';
import NewsDetailScreen from '../../screens/resident/news/detail';
import { screen } from '../screenEntry';

declare global {
  interface ScreenParams {
    NewsDetail: { id: string };
    NewsHistory: { id: string };
    Compose: undefined;
    EditNews: { id: string };
    NewsSearch: undefined;
    MyPosts: undefined;
    SavedNews: undefined;
    Stories: { authorId: string };
    AddStory: undefined;
  }
}

// The detail and the composer are not lazy: a shared link and an offline draft must open at once.
export const newsScreens = [
  screen('NewsDetail', 'news/:id', NewsDetailScreen),
  screen('Compose', 'compose', ComposeScreen, 'resident'),
  screen(
    'EditNews',
    'news/:id/edit',
    lazy(() => import('../../screens/resident/news/edit')),
    'resident',
  ),
  screen(
    'NewsHistory',
    'news/:id/history',
    lazy(() => import('../../screens/resident/news/history')),
  ),
  screen(
    'NewsSearch',
    'search',
    lazy(() => import('../../screens/resident/news/search')),
  ),
  screen(
    'MyPosts',
    'my-posts',
    lazy(() => import('../../screens/resident/news/myPosts')),
    'resident',
  ),
  screen(
    'SavedNews',
    'saved',
    lazy(() => import('../../screens/resident/news/saved')),
    'resident',
  ),
  screen(
    'Stories',
    'stories/:authorId',
    lazy(() => import('../../screens/resident/stories/viewer')),
  ),
  screen(
    'AddStory',
    'add-story',
    lazy(() => import('../../screens/resident/stories/add')),
    'resident',
  ),
];
