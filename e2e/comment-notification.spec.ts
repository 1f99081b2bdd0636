import { randomUUID } from 'node:crypto';

import { getButton, getText, signIn } from './support/app';
import { createApiClient } from './support/club';
import { shareRecord } from './support/feed';
import { expect, test } from './support/fixtures';

test('a comment notification opens a long record at its comments', async ({ page, club }) => {
  const { id: recordId } = await shareRecord(club, 'learner', {
    entries: [
      { id: randomUUID(), phase: 'after', kind: 'text', text: 'It felt light. '.repeat(99) },
    ],
  });
  const peerApi = await createApiClient(club, 'peer');
  await peerApi.post('/comments', {
    data: { id: randomUUID(), recordId, kind: 'comment', text: 'So close!' },
  });
  await signIn(page, club, 'learner');
  await getButton(page, /^Notifications/).click();

  await getButton(page, /commented/).click();

  await expect(getButton(page, /^Delete comment/)).toBeInViewport();
  await expect(getText(page, 'So close!')).toBeInViewport();
});
