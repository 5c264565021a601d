import ComposeScreen from '../../screens/resident/news/compose';
import NewsDetailScreen from '../../screens/resident/news/detail';
import { laterScreen, screen } from '../screenEntry';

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

// The detail and the composer do not load later: a shared link and an offline draft must open at once.
export const newsScreens = [
  screen('NewsDetail', 'news/:id', NewsDetailScreen),
  screen('Compose', 'compose', ComposeScreen, 'resident'),
  laterScreen('EditNews', 'news/:id/edit', 'resident'),
  laterScreen('NewsHistory', 'news/:id/history'),
  laterScreen('NewsSearch', 'search'),
  laterScreen('MyPosts', 'my-posts', 'resident'),
  laterScreen('SavedNews', 'saved', 'resident'),
  laterScreen('Stories', 'stories/:authorId'),
  laterScreen('AddStory', 'add-story', 'resident'),
];
