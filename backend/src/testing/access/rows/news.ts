import { commentRoutes } from '@citylife/contract/comments';
import { newsRoutes as routes } from '@citylife/contract/newsRoutes';
import { postNews } from '../../news';
import { reportByMany } from '../../reports';
import {
  about,
  after,
  ANYONE,
  changing,
  EACH_THEIR_OWN,
  EDITOR,
  OWNER,
  OWNER_OR_EDITOR,
  room,
  route,
  sending,
  SIGNED_IN,
  type Scene,
} from '../table';

const POST = { kind: 'citizen', title: 'Çeşme akmıyor', neighbourhoodId: 'fatih' } as const;

const item = ({ owner }: Scene) => postNews(owner);
const problem = ({ owner }: Scene) => postNews(owner, { problemCategory: 'road' });
const poll = ({ owner }: Scene) =>
  postNews(owner, { poll: { options: ['Evet', 'Hayır'], closesInDays: 1 } });
const press = ({ editor }: Scene) => postNews(editor, { kind: 'press' });

async function hidden(scene: Scene) {
  const { id } = await item(scene);
  await reportByMany(scene.town, 'news', id);
  return { id };
}

const saved = async (scene: Scene) => scene.owner.call(routes.save, { params: await item(scene) });

export const news = [
  route(routes.list, ANYONE, after(item)),
  route(routes.changes, ANYONE, async () => ({ query: { since: 0 } })),
  route(routes.openProblems, ANYONE, async () => ({
    query: { category: 'road' as const, neighbourhoodId: 'fatih' },
  })),
  route(routes.mine, EACH_THEIR_OWN, after(item)),
  route(routes.saved, EACH_THEIR_OWN, after(saved)),
  route(routes.detail, ANYONE, about(item)),
  route(routes.detail, OWNER_OR_EDITOR, about(hidden)),
  route(routes.publish, SIGNED_IN, sending(POST)),
  route(routes.publish, EDITOR, sending({ ...POST, kind: 'press' })),
  route(routes.edit, OWNER, changing(item, { title: 'Başka bir başlık' })),
  route(routes.edit, EDITOR, changing(press, { title: 'Başka bir başlık' })),
  route(routes.edit, OWNER_OR_EDITOR, changing(item, { commentsClosed: true })),
  route(routes.remove, OWNER_OR_EDITOR, about(item)),
  route(routes.history, ANYONE, about(press)),
  route(routes.eraseVersion, EDITOR, async (scene) => {
    const params = { id: (await press(scene)).id };
    await scene.editor.call(routes.edit, { params, body: { title: 'Düzeltilmiş başlık' } });
    const [version] = (await scene.editor.call(routes.history, { params })).items;
    return { params: { ...params, versionId: version?.id ?? '' } };
  }),
  route(routes.vote, SIGNED_IN, changing(poll, { optionId: '1' })),
  route(routes.closePoll, OWNER, about(poll)),
  route(routes.save, SIGNED_IN, about(item)),
  route(routes.unsave, SIGNED_IN, about(saved)),
  route(routes.meToo, { ...SIGNED_IN, owner: 'own_report' }, about(problem)),
  route(routes.undoMeToo, { ...SIGNED_IN, owner: 'own_report' }, about(problem)),
  route(routes.setStatus, OWNER_OR_EDITOR, changing(problem, { status: 'resolved' })),
  route(commentRoutes.list, ANYONE, about(item)),
  route(commentRoutes.add, SIGNED_IN, changing(item, { text: 'Bizde de' })),
  route(
    commentRoutes.remove,
    OWNER,
    about(async (scene) =>
      scene.owner.call(commentRoutes.add, {
        params: await press(scene),
        body: { text: 'Sağ olun' },
      }),
    ),
  ),
  room('news', ANYONE, async () => 'fatih'),
  room('item', ANYONE, async (scene) => (await item(scene)).id),
];
