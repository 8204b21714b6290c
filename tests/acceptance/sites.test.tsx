import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer({ isSeeded: true });

async function createReview(siteName, rating) {
  const { http } = await server.registerMember();
  const response = await http.post('/posts', {
    board: 'review',
    title: `별 ${rating}개짜리 후기`,
    body: '직접 다녀와서 적는 후기입니다.',
    siteName,
    industry: 'logistics',
    rating,
  });
  return response.data;
}

const findRatingCard = async () => within(await screen.findByTestId('site-rating'));

test("a visitor gets from app start to a site's rating in two taps and one word", async () => {
  await createReview('예시물류 덕평1센터', 5);
  await createReview('(주)예시물류 덕평 1 센터', 4);
  await renderApp({ server, account: 'visitor' });

  await pressButton('Search');
  expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
  fireEvent.changeText(screen.getByRole('searchbox'), '덕평');
  await screen.findByRole('heading', { name: 'Sites' });
  await userEvent.press(screen.getByTestId('site-card'));

  const card = await findRatingCard();
  expect(card.getByText('예시물류 덕평1센터')).toBeVisible();
  expect(card.getByLabelText('Rated 4.5 out of 5')).toBeVisible();
});

test('a visitor gets from a job to its reviews in one tap', async () => {
  const [job] = (await server.http.get('/jobs', { params: { q: '해솔' } })).data.items;
  const review = await createReview(`${job.company} 제2현장`, 2);
  await renderApp({ server, account: 'visitor', route: ['JobDetail', { jobId: job.id }] });
  const siteCard = await screen.findByTestId('site-card');
  expect(within(siteCard).getByLabelText('Rated 2 out of 5')).toBeVisible();

  await userEvent.press(siteCard);

  expect(await screen.findByText(review.title)).toBeVisible();
});

test('a moderator merges two sites into one page', async () => {
  await createReview('예시건설 송도현장', 5);
  const duplicate = await createReview('송도 예시아파트', 1);
  await renderApp({
    server,
    account: await server.signIn('moderator'),
    route: ['SiteDetail', { siteId: duplicate.siteId }],
  });

  await pressButton('Merge sites');
  fireEvent.changeText(screen.getByRole('searchbox'), '송도');
  await userEvent.press(await screen.findByTestId('site-card'));
  await pressButton('Merge');

  expect(await (await findRatingCard()).findByLabelText('Rated 3 out of 5')).toBeVisible();
  expect(await screen.findByText('별 5개짜리 후기')).toBeVisible();
  expect(screen.getByText('별 1개짜리 후기')).toBeVisible();
});
